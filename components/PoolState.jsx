import { router } from 'expo-router';
import { PlusIcon, WavesIcon } from '../constants/icons';
import { COLORS } from '../constants/theme';
import { useControllers } from '../hooks/controllers';
import { useKiosk } from '../hooks/kiosk';
import { usePool } from '../hooks/pool';
import { useIsSignedInPhone } from '../hooks/session';
import { useStatus } from '../hooks/status';
import { t } from '../locales';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import QueryState from './QueryState';
import ScrollPage from './ScrollPage';

/** Renders `children` once the current pool system's equipment is known, and until then says what is missing. */
export default function PoolState({ children }) {
    const isPhone = useIsSignedInPhone();
    const controllersQuery = useControllers({ enabled: isPhone });
    const kioskQuery = useKiosk();
    const { controllerId } = usePool();
    const { controller, allBodies, allCircuits } = useStatus();

    if (controllerId === undefined) {
        return (
            <QueryState query={isPhone ? controllersQuery : kioskQuery}>
                {() => (
                    <ScrollPage>
                        <EmptyState
                            icon={WavesIcon}
                            accent={COLORS.water}
                            title={t('systems.emptyTitle')}
                            message={t('systems.emptyMessage')}
                        >
                            <Button
                                variant="primary"
                                icon={PlusIcon}
                                label={t('systems.add')}
                                onPress={() => router.push('/phone/add-system')}
                            />
                        </EmptyState>
                    </ScrollPage>
                )}
            </QueryState>
        );
    }
    if (!controller) {
        return <LoadingState />;
    }
    if (allBodies.length + allCircuits.length === 0) {
        return (
            <ScrollPage>
                <EmptyState icon={WavesIcon} title={t('equipment.emptyTitle')} message={t('equipment.emptyMessage')} />
            </ScrollPage>
        );
    }
    return children;
}
