import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { sendCommand, useOptimisticTarget } from '../../hooks/commands';
import { useLayout } from '../../hooks/layout';
import { t } from '../../locales';
import { getBodyAppearance } from '../../utils/appearance';
import {
    describeHeatCause,
    describeBodyState,
    describeReading,
    getBodyName,
    listHeaterModeOptions,
} from '../../utils/equipmentText';
import { hasHeater } from '../../utils/heatRuns';
import { joinParts } from '../../utils/text';
import Card from '../Card';
import IconDisc from '../IconDisc';
import SegmentedControl from '../SegmentedControl';
import SetpointStepper from '../SetpointStepper';
import Text from '../Text';
import Toggle from '../Toggle';
import WaterTemperature from '../WaterTemperature';

function getCardMetrics({ height, isWide, isShort, isDense, isLarge }) {
    if (!isWide) {
        return { fontSize: 52, contentStyle: null };
    }
    if (isShort) {
        return { fontSize: 52, contentStyle: styles.shortContent };
    }
    const contentStyle = { minHeight: height * 0.35, justifyContent: 'space-between' };
    if (isLarge) {
        return { fontSize: 120, contentStyle };
    }
    return { fontSize: isDense ? 64 : 88, contentStyle };
}

function BodyCard({ reportedBody, controllerUnit, isPumpInUse, isLive, canControl }) {
    const layout = useLayout();
    const body = useOptimisticTarget(reportedBody);
    const name = getBodyName(body.kind);
    const { icon, accent } = getBodyAppearance(body);
    const { fontSize, contentStyle } = getCardMetrics(layout);
    const activeAccent = isLive && body.on && !body.paused ? accent : null;
    const readingNote = describeReading(body, isLive);
    const sendChanges = (changes) =>
        sendCommand('body', body.id, changes, changes.on && isPumpInUse ? 'pump_in_use' : undefined);

    return (
        <Card
            role="region"
            aria-label={name}
            accent={activeAccent}
            style={layout.isWide && styles.fill}
            contentStyle={contentStyle}
        >
            <View style={styles.row}>
                <IconDisc icon={icon} accent={activeAccent} size={layout.isShort ? 44 : 52} />
                <View style={styles.fill}>
                    <Text variant="heading" tone={isLive ? 'default' : 'muted'}>
                        {name}
                    </Text>
                    <Text
                        variant="caption"
                        tone={activeAccent === COLORS.heat ? 'heat' : 'muted'}
                        numberOfLines={layout.isWide ? 1 : undefined}
                    >
                        {joinParts(describeBodyState(body), layout.isWide ? describeHeatCause(body) : readingNote)}
                    </Text>
                </View>
                <Toggle
                    label={name}
                    value={body.on}
                    isBusy={body.isPending}
                    disabled={!canControl}
                    onChange={(on) => sendChanges({ on })}
                />
            </View>
            <View style={styles.readingRow}>
                <WaterTemperature body={body} isLive={isLive} fontSize={fontSize} />
                <View style={styles.fill}>
                    {layout.isWide && (
                        <Text
                            variant={layout.isDense ? 'caption' : 'body'}
                            tone="muted"
                            numberOfLines={2}
                            style={styles.readingNote}
                        >
                            {readingNote}
                        </Text>
                    )}
                </View>
                {hasHeater(body) && (
                    <SetpointStepper
                        label={t('equipment.setpoint', { name })}
                        value={body.setpoint}
                        body={body}
                        controllerUnit={controllerUnit}
                        disabled={!canControl}
                        onChange={(setpoint) => sendChanges({ setpoint })}
                    />
                )}
            </View>
            {hasHeater(body) ? (
                <SegmentedControl
                    label={t('equipment.heaterMode', { name })}
                    options={listHeaterModeOptions(body)}
                    value={body.heaterMode}
                    disabled={!canControl}
                    onChange={(heaterMode) => sendChanges({ heaterMode })}
                />
            ) : (
                <View style={layout.isWide && styles.noHeater}>
                    <Text variant="caption" tone="muted">
                        {t('equipment.noHeater')}
                    </Text>
                </View>
            )}
        </Card>
    );
}

export default memo(BodyCard);

const styles = StyleSheet.create({
    fill: { flex: 1 },
    shortContent: { padding: SPACING.md, gap: 6 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    readingRow: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
    readingNote: { paddingHorizontal: SPACING.sm },
    noHeater: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
