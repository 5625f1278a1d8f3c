import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import { useStatus } from '../../hooks/status';
import { getBodyAppearance } from '../../utils/appearance';
import { describeBodyState, describeReading, getBodyName } from '../../utils/equipmentText';
import { joinParts } from '../../utils/text';
import Card from '../Card';
import IconDisc from '../IconDisc';
import Text from '../Text';
import WaterTemperature from '../WaterTemperature';

export default function WaterReadings() {
    const { isDense } = useLayout();
    const { bodies, isLive } = useStatus();

    function renderBody(body) {
        const { icon, accent } = getBodyAppearance(body);
        const activeAccent = isLive && body.on && !body.paused ? accent : null;
        const readingNote = describeReading(body, isLive);
        return (
            <Card
                key={body.id}
                role="region"
                aria-label={getBodyName(body.kind)}
                accent={activeAccent}
                contentStyle={[styles.card, !isDense && styles.regularCard]}
            >
                <IconDisc icon={icon} accent={activeAccent} size={isDense ? 44 : 52} />
                <View style={styles.text}>
                    <Text variant={isDense ? 'subheading' : 'heading'} tone={isLive ? 'default' : 'muted'}>
                        {joinParts(getBodyName(body.kind), describeBodyState(body))}
                    </Text>
                    {readingNote && (
                        <Text variant="caption" tone="muted">
                            {readingNote}
                        </Text>
                    )}
                </View>
                <WaterTemperature body={body} isLive={isLive} fontSize={isDense ? 52 : 72} />
            </Card>
        );
    }

    return <View style={styles.readings}>{bodies.map(renderBody)}</View>;
}

const styles = StyleSheet.create({
    readings: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
    card: { flexDirection: 'row', alignItems: 'center' },
    regularCard: { padding: 20 },
    text: { flex: 1 },
});
