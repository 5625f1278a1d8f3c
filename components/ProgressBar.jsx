import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/theme';
import { t } from '../locales';

export default function ProgressBar({ progress, isLive }) {
    const percent = Math.round(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('heat.progress')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View
                style={[
                    styles.fill,
                    { width: `${percent}%`, backgroundColor: isLive ? COLORS.heat : COLORS.textMuted },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: RADII.pill, backgroundColor: COLORS.controlStrong },
    fill: { height: 6, minWidth: 6, borderRadius: RADII.pill },
});
