import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { CHART_THEME } from '../../constants/libraryThemes';
import { applyOpacity, COLORS, SPACING } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/layout';
import { t } from '../../locales';
import { getWallTime } from '../../utils/time';
import Text from '../Text';

const SERIES_COLORS = {
    pool: COLORS.water,
    spa: COLORS.scene,
    air: COLORS.textMuted,
    heating: applyOpacity(COLORS.heat, 0.6),
};
const HEATING_SERIES = {
    yKey: 'heating',
    color: COLORS.heat,
    strokeOpacity: 0,
    area: true,
    areaFill: { fromOpacity: 0.3, toOpacity: 0.12 },
};

export default function HistoryChart({ plot: { rows, readingKeys, domain, offsetMinutes }, timeFormat }) {
    const { width, height, onLayout } = useMeasuredSize();
    const readingSeries = readingKeys.map((key) => ({
        yKey: key,
        color: SERIES_COLORS[key],
        strokeWidth: key === 'air' ? 1.5 : 3,
    }));

    // A reading with no neighbour is not part of any line.
    function renderIsolatedReading({ seriesKey, dataIndex, x, y, color }) {
        const hasNeighbour = [rows[dataIndex - 1], rows[dataIndex + 1]].some((row) =>
            Number.isFinite(row?.[seriesKey]),
        );
        return hasNeighbour || seriesKey === HEATING_SERIES.yKey ? null : <Circle cx={x} cy={y} r={3} fill={color} />;
    }

    return (
        <>
            <View onLayout={onLayout} style={styles.chart}>
                {width > 0 && (
                    <LineChart
                        accessibilityLabel={t('activity.chartLabel')}
                        data={rows}
                        xKey="time"
                        series={[HEATING_SERIES, ...readingSeries]}
                        yDomain={domain}
                        width={width}
                        height={height}
                        theme={CHART_THEME}
                        legend={false}
                        showHorizontalGridLines
                        labelStrategy="skip"
                        labelMinGap={SPACING.xl}
                        renderDot={renderIsolatedReading}
                        formatXLabel={(time) => getWallTime(time, offsetMinutes).format(timeFormat)}
                        formatYLabel={(degrees) => `${degrees}°`}
                    />
                )}
            </View>
            <View style={styles.legend}>
                {[...readingKeys, 'heating'].map((key) => (
                    <View key={key} style={styles.legendItem}>
                        <View style={[styles.marker, { backgroundColor: SERIES_COLORS[key] }]} />
                        <Text variant="caption" tone="muted">
                            {t(`activity.series.${key}`)}
                        </Text>
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    chart: { flex: 1, overflow: 'hidden' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    marker: { width: 12, height: 12, borderRadius: 4 },
});
