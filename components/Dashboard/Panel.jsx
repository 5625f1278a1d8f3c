import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import ScrollArea from '../ScrollArea';
import Section from '../Section';
import SectionTitle from '../SectionTitle';

/** On a tablet, a card that takes `flex` of its row and scrolls inside itself. On a phone, a titled part of the page. */
export default function Panel({ icon, title, flex, children }) {
    const { isWide, isDense } = useLayout();
    if (!isWide) {
        return (
            <View role="region" aria-label={title} style={styles.pagePart}>
                <SectionTitle title={title} />
                {children}
            </View>
        );
    }
    return (
        <Section icon={icon} title={title} isFullHeight style={{ flex }} contentStyle={isDense && styles.denseContent}>
            <ScrollArea gap={SPACING.sm}>{children}</ScrollArea>
        </Section>
    );
}

const styles = StyleSheet.create({
    pagePart: { gap: SPACING.md, marginTop: SPACING.sm },
    denseContent: { padding: SPACING.md, gap: SPACING.sm },
});
