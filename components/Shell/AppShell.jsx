import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { queryProviderProps, useStartup } from '../../hooks/startup';
import BackgroundTasks from './BackgroundTasks';
import ErrorBoundary from './ErrorBoundary';
import PoolProvider from './PoolProvider';
import Viewport from './Viewport';

preventAutoHideAsync();

export default function AppShell({ children }) {
    const isReady = useStartup();

    useEffect(() => {
        if (isReady) {
            hideSplashScreen();
        }
    }, [isReady]);

    return (
        isReady && (
            <PersistQueryClientProvider {...queryProviderProps}>
                <BackgroundTasks />
                <ErrorBoundary>
                    <PoolProvider>
                        <Viewport>{children}</Viewport>
                    </PoolProvider>
                </ErrorBoundary>
            </PersistQueryClientProvider>
        )
    );
}
