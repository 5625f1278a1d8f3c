import { useEffect } from 'react';
import { preloadDeferredScreens } from '../deferred';

export default function ScreenPreloader() {
    useEffect(() => preloadDeferredScreens(), []);
    return null;
}
