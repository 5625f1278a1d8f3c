import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useIsKeyboardVisible, useLayout } from '../../hooks/layout';
import { usePool } from '../../hooks/pool';
import { t } from '../../locales';
import { getErrorMessage } from '../../utils/errorText';
import { describeDelay, describeEstimateBasis, describeEstimateStart } from '../../utils/heatText';
import ItemSummary from '../ItemSummary';
import EstimateChart from './EstimateChart';

function describePendingEstimate({ isEnabled, error }) {
    if (!isEnabled) {
        return t('heat.estimate.incomplete');
    }
    return error ? getErrorMessage(error) : t('common.loading');
}

export default function HeatEstimate({ query, targetTemp, isScheduleEnabled }) {
    const { displayUnit } = usePool();
    const { isShort } = useLayout();
    const estimate = query.isEnabled ? query.data : undefined;
    // The fields need the space that is left above the keyboard.
    if (useIsKeyboardVisible()) {
        return null;
    }
    return (
        <View role="group" aria-label={t('heat.estimate.title')} style={styles.estimate}>
            {estimate ? (
                <ItemSummary
                    title={isScheduleEnabled ? describeEstimateStart(estimate) : t('heat.estimate.disabled')}
                    subtitle={describeEstimateBasis(estimate, displayUnit)}
                    warning={describeDelay(estimate)}
                />
            ) : (
                <ItemSummary title={t('heat.estimate.title')} subtitle={describePendingEstimate(query)} />
            )}
            {!isShort && <EstimateChart estimate={estimate} targetTemp={targetTemp} />}
        </View>
    );
}

const styles = StyleSheet.create({
    estimate: {
        gap: SPACING.xs,
        paddingVertical: SPACING.md,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADII.tile,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.inset,
    },
});
