import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import { useGuestName } from '../../hooks/pinSession';
import { usePoolClock } from '../../hooks/status';
import { t } from '../../locales';
import { joinParts } from '../../utils/text';
import StatusPills from '../StatusPills';
import Text from '../Text';

export default function KioskHeader() {
    const { isWide } = useLayout();
    const now = usePoolClock();
    const guestName = useGuestName();
    return (
        <View style={styles.header}>
            <Text variant="title" role="heading">
                {now.format('HH:mm')}
            </Text>
            <Text tone="muted" numberOfLines={1} style={styles.date}>
                {joinParts(now.format('dddd D MMMM'), guestName && t('home.welcomeGuest', { name: guestName }))}
            </Text>
            <StatusPills showsSystemName={isWide} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    date: { flex: 1 },
});
