import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useIsOffline } from '../../hooks/connection';
import { useHeatSkip, useHeatStart, useHeatStop } from '../../hooks/heatSchedules';
import { useIsOwner } from '../../hooks/session';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

/** Offers Stop for an active `run`, and otherwise Heat now and Skip next for `schedule`. */
export default function HeatActions({ schedule, run }) {
    const { canControl } = useStatus();
    const isOffline = useIsOffline();
    const isOwner = useIsOwner();
    const heatStart = useHeatStart();
    const heatStop = useHeatStop();
    const heatSkip = useHeatSkip();
    const buttonProps = { height: MIN_TARGET_SIZE, style: styles.button };

    if (run) {
        return (
            <ButtonRow>
                <Button
                    {...buttonProps}
                    label={t('heat.stop')}
                    isLoading={heatStop.state === 'running'}
                    disabled={isOffline || run.state === 'ending'}
                    onPress={() => heatStop.start(run.id)}
                />
            </ButtonRow>
        );
    }
    const isSkipping = Boolean(schedule.skippedReadyAt);
    return (
        <ButtonRow>
            <Button
                {...buttonProps}
                label={t('heat.heatNow')}
                isLoading={heatStart.state === 'running'}
                // Heat now replaces Stop under the finger, so a double tap must not relight the heater.
                disabled={!canControl || heatStop.state !== 'idle'}
                onPress={() => heatStart.start(schedule.id)}
            />
            {isOwner && schedule.enabled && (
                <Button
                    {...buttonProps}
                    label={t(isSkipping ? 'heat.undoSkip' : 'heat.skipNext')}
                    isLoading={heatSkip.isPending}
                    disabled={isOffline || heatStop.state !== 'idle'}
                    onPress={() => heatSkip.mutate({ id: schedule.id, skip: !isSkipping })}
                />
            )}
        </ButtonRow>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
