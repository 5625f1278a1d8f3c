import { StyleSheet, View } from 'react-native';
import { CheckIcon } from '../../constants/icons';
import { COLORS, MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/theme';
import { t } from '../../locales';
import { getBodyName, listHeaterModeOptions } from '../../utils/equipmentText';
import { hasHeater } from '../../utils/heatRuns';
import ItemSummary from '../ItemSummary';
import SegmentedControl from '../SegmentedControl';
import SetpointStepper from '../SetpointStepper';
import Toggle from '../Toggle';
import Touchable from '../Touchable';
import SceneThemeButton from './SceneThemeButton';

export default function SceneItemRow({ entry, target, controllerUnit, onChange }) {
    const isBody = entry.targetType === 'body';
    const name = isBody ? getBodyName(target.kind) : target.name;
    const { isIncluded, on } = entry;
    const targetText = t(on ? 'scenes.turnsOn' : 'scenes.turnsOff');

    return (
        <View role="group" aria-label={name} style={styles.item}>
            <View style={styles.row}>
                <Touchable
                    role="checkbox"
                    aria-label={t('scenes.include', { name })}
                    aria-checked={isIncluded}
                    onPress={() => onChange({ isIncluded: !isIncluded })}
                    style={[styles.row, styles.fill]}
                >
                    <View style={[styles.checkbox, isIncluded && styles.checked]}>
                        {isIncluded && <CheckIcon size={18} color={COLORS.text} />}
                    </View>
                    <View style={styles.fill}>
                        <ItemSummary
                            title={name}
                            subtitle={isIncluded ? targetText : t('scenes.unchanged')}
                            warning={target.missing && t('equipment.missing')}
                            isMuted={!isIncluded}
                        />
                    </View>
                </Touchable>
                {isIncluded && <Toggle label={name} value={on} onChange={(value) => onChange({ on: value })} />}
            </View>
            {isIncluded && isBody && hasHeater(target) && (
                <View style={styles.heatControls}>
                    <SetpointStepper
                        label={t('equipment.setpoint', { name })}
                        value={entry.setpoint}
                        body={target}
                        controllerUnit={controllerUnit}
                        onChange={(setpoint) => onChange({ setpoint })}
                    />
                    <SegmentedControl
                        label={t('equipment.heaterMode', { name })}
                        options={[{ value: null, label: t('scenes.keepHeat') }, ...listHeaterModeOptions(target)]}
                        value={entry.heaterMode}
                        style={styles.heaterModes}
                        onChange={(heaterMode) =>
                            onChange({ heaterMode, setpoint: heaterMode && (entry.setpoint ?? target.setpoint) })
                        }
                    />
                </View>
            )}
            {isIncluded && on && target.supportsColor && (
                <SceneThemeButton
                    circuit={target}
                    theme={entry.colorTheme}
                    onChange={(colorTheme) => onChange({ colorTheme })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    item: {
        gap: SPACING.xs,
        paddingVertical: SPACING.sm,
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.tile,
        backgroundColor: COLORS.inset,
    },
    row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    fill: { flex: 1 },
    checkbox: {
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 8,
        borderWidth: 1.5,
        borderColor: COLORS.textMuted,
    },
    checked: { borderColor: COLORS.selection, backgroundColor: COLORS.selection },
    heatControls: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: SPACING.sm,
        paddingBottom: SPACING.xs,
    },
    heaterModes: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
