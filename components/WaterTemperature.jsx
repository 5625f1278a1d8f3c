import { usePool } from '../hooks/pool';
import { formatReading } from '../utils/temperatureText';
import Text from './Text';

const MISSING_READING_FONT_SIZE = 36;

export default function WaterTemperature({ body, isLive, fontSize }) {
    const { displayUnit } = usePool();
    return (
        <Text
            variant="display"
            tone={isLive && body.waterTempLive ? 'default' : 'muted'}
            style={{
                fontSize: body.waterTemp === null ? MISSING_READING_FONT_SIZE : fontSize,
                lineHeight: Math.round(fontSize * 1.06),
            }}
        >
            {formatReading(body.waterTemp, displayUnit)}
        </Text>
    );
}
