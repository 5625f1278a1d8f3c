import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ArrowLeftIcon } from '../constants/icons';
import { MAX_COLUMN_WIDTH, SPACING } from '../constants/theme';
import { useLayout } from '../hooks/layout';
import { useDeviceMode } from '../hooks/session';
import { t } from '../locales';
import Backdrop from './Backdrop';
import IconButton from './IconButton';
import NetworkBanner from './NetworkBanner';
import Text from './Text';

// The rail covers the kiosk's left edge, and the phone's content scrolls under the bottom edge.
const SAFE_AREA_EDGES = { kiosk: ['top', 'right', 'bottom'], phone: ['top', 'left', 'right'] };

/** The frame of a screen in the rail or the tab bar. `header` replaces the row of `title` and `action`. */
export default function Screen({ title, action, header, hasBackButton, banners = <NetworkBanner />, children }) {
    const { isWide, isShort } = useLayout();
    return (
        <Backdrop edges={SAFE_AREA_EDGES[useDeviceMode()]}>
            <View style={[styles.screen, isWide ? styles.wide : styles.narrow, isWide && isShort && styles.dense]}>
                {header ?? (
                    <View style={styles.header}>
                        {hasBackButton && (
                            <IconButton
                                icon={ArrowLeftIcon}
                                label={t('common.back')}
                                onPress={router.back}
                                style={styles.backButton}
                            />
                        )}
                        <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
                            {title}
                        </Text>
                        {action}
                    </View>
                )}
                {banners}
                {children}
            </View>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, gap: SPACING.md, paddingTop: SPACING.lg },
    wide: { paddingHorizontal: 20, paddingBottom: 20 },
    dense: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
    narrow: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
    header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
    title: { flex: 1 },
});
