import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polyline, Svg, Text as SvgText } from 'react-native-svg';
import { COLORS, FONTS } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/layout';
import { usePool } from '../../hooks/pool';
import { t } from '../../locales';
import { formatSetpoint } from '../../utils/temperatureText';
import { formatPoolTime } from '../../utils/time';

const HEIGHT = 76;
const PLOT = { top: 8, bottom: HEIGHT - 24, inset: 2 };
const MIN_LABEL_DISTANCE = 56;
const LABEL_HALF_WIDTH = 20;
// The wait before a run can be days long, so it gets at most this fraction of the width.
const MAX_IDLE_FRACTION = 0.3;

function createScales({ curve, startAt }, targetTemp, width) {
    const [firstTime, lastTime] = [Date.parse(curve[0].at), Date.parse(curve.at(-1).at)];
    const startTime = Math.max(firstTime, Date.parse(startAt));
    const idleFraction = Math.min(MAX_IDLE_FRACTION, (startTime - firstTime) / (lastTime - firstTime));
    const temperatures = [targetTemp, targetTemp - 1, ...curve.map(({ temp }) => temp)];
    const [minTemp, maxTemp] = [Math.min(...temperatures), Math.max(...temperatures)];

    function getX(isoTime) {
        const time = Math.max(firstTime, Date.parse(isoTime));
        const share =
            time < startTime
                ? (idleFraction * (time - firstTime)) / (startTime - firstTime)
                : idleFraction + ((1 - idleFraction) * (time - startTime)) / (lastTime - startTime);
        return PLOT.inset + share * (width - 2 * PLOT.inset);
    }

    const getY = (temp) => PLOT.bottom - ((temp - minTemp) / (maxTemp - minTemp)) * (PLOT.bottom - PLOT.top);
    return { getX, getY };
}

function renderLabel(text, x, y, textAnchor = 'middle') {
    return (
        <SvgText x={x} y={y} textAnchor={textAnchor} fill={COLORS.textMuted} fontFamily={FONTS.regular} fontSize={13}>
            {text}
        </SvgText>
    );
}

function renderPlot(estimate, targetTemp, unit, width) {
    const { curve, startAt, readyAt } = estimate;
    const { getX, getY } = createScales(estimate, targetTemp, width);
    const [startX, readyX, targetY] = [getX(startAt), getX(readyAt), getY(targetTemp)];
    const points = curve.map(({ at, temp }) => [getX(at), getY(temp)]);
    const heatingPoints = points.filter(([x]) => x >= startX);
    const waitingPoints = points.slice(0, points.length - heatingPoints.length + 1);
    const lineProps = { fill: 'none', strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' };
    const hasStartLabel = startX > MIN_LABEL_DISTANCE && readyX - startX > MIN_LABEL_DISTANCE;
    const readyLabelX = Math.min(width - LABEL_HALF_WIDTH, Math.max(MIN_LABEL_DISTANCE, readyX));

    return (
        <Svg width={width} height={HEIGHT}>
            <Line x1={0} x2={width} y1={targetY} y2={targetY} stroke={COLORS.switchTrack} strokeDasharray="4 5" />
            <Polyline points={waitingPoints.join(' ')} stroke={COLORS.water} {...lineProps} />
            <Polyline points={heatingPoints.join(' ')} stroke={COLORS.heat} {...lineProps} />
            <Circle cx={readyX} cy={targetY} r={6} fill={COLORS.heat} />
            {renderLabel(formatSetpoint(targetTemp, unit), width, targetY + 20, 'end')}
            {renderLabel(t('heat.estimate.now'), 0, HEIGHT - 3, 'start')}
            {hasStartLabel && renderLabel(formatPoolTime(startAt), startX, HEIGHT - 3)}
            {renderLabel(formatPoolTime(readyAt), readyLabelX, HEIGHT - 3)}
        </Svg>
    );
}

/** Draws the expected water temperature. The text beside it says the same, so screen readers skip it. */
export default function EstimateChart({ estimate, targetTemp }) {
    const { displayUnit } = usePool();
    const { width, onLayout } = useMeasuredSize();
    return (
        <View aria-hidden onLayout={onLayout} style={styles.chart}>
            {width > 0 && estimate?.curve.length > 1 && renderPlot(estimate, targetTemp, displayUnit, width)}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { height: HEIGHT, overflow: 'hidden' },
});
