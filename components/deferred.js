export * from './deferredScreens';

/** A native bundle is a single file, so there is nothing to fetch. */
export function preloadDeferredScreens() {}
