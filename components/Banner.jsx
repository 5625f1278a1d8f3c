import { StyleSheet, View } from 'react-native';
import { COLORS, getTintStyle, RADII, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/announcement';
import Text from './Text';

/** Without `accent` the banner is solid red. `children` sit at the trailing edge. */
export default function Banner({ icon: Icon, accent, title, detail, children }) {
    useAnnouncement(title);
    return (
        <View role="alert" style={[styles.banner, getTintStyle(accent)]}>
            <Icon size={20} color={accent ?? COLORS.text} />
            <View style={styles.text}>
                <Text variant="label" style={styles.part}>
                    {title}
                </Text>
                {Boolean(detail) && (
                    <Text variant="caption" style={styles.part}>
                        {detail}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADII.tile,
        borderWidth: 1,
        borderColor: COLORS.errorFill,
        backgroundColor: COLORS.errorFill,
    },
    text: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.md,
        rowGap: 2,
        paddingVertical: 10,
    },
    part: { flexShrink: 1 },
});
