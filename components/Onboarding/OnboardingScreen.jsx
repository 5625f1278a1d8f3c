import { Image, StyleSheet, View } from 'react-native';
import logo from '../../assets/logo.png';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import { t } from '../../locales';
import Backdrop from '../Backdrop';
import Card from '../Card';
import NetworkBanner from '../NetworkBanner';
import ScrollArea from '../ScrollArea';
import Text from '../Text';

/** The frame of the screens that precede the lock screen. `aside` sits under the brand, or under the card on a phone. */
export default function OnboardingScreen({ title, aside, children }) {
    const { hasWideWindow } = useLayout();
    return (
        <Backdrop>
            <ScrollArea contentStyle={[styles.page, hasWideWindow && styles.widePage]}>
                <View style={hasWideWindow ? styles.wideBrand : styles.brand}>
                    <Image source={logo} aria-hidden style={hasWideWindow ? styles.wideLogo : styles.logo} />
                    <Text variant="display" style={hasWideWindow ? styles.wideName : styles.name}>
                        {t('common.appName')}
                    </Text>
                    {hasWideWindow && (
                        <Text tone="muted" style={styles.tagline}>
                            {t('signIn.tagline')}
                        </Text>
                    )}
                    {hasWideWindow && aside}
                </View>
                <View style={styles.column}>
                    <NetworkBanner />
                    <Card contentStyle={hasWideWindow && styles.wideCard}>
                        <Text variant="value" role="heading">
                            {title}
                        </Text>
                        {children}
                    </Card>
                    {!hasWideWindow && aside}
                </View>
            </ScrollArea>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
    widePage: { flexDirection: 'row', justifyContent: 'space-evenly' },
    brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    wideBrand: { width: 340, gap: SPACING.sm },
    logo: { width: 52, height: 52 },
    wideLogo: { width: 96, height: 96 },
    name: { fontSize: 36 },
    wideName: { fontSize: 72 },
    tagline: { marginBottom: SPACING.xl, fontSize: 20, lineHeight: 28 },
    column: { width: '100%', maxWidth: 440, gap: SPACING.lg },
    wideCard: { padding: SPACING.xl },
});
