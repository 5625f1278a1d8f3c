import { lazy } from 'react';

// Reanimated and Gesture Handler are the web build's largest libraries, and only this list uses them.
export const DraggableTileList = lazy(() => import('./DraggableTileList'));
