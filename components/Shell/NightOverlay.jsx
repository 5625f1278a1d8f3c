import { Pressable, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useLowBacklight } from '../../hooks/display';
import { t } from '../../locales';

export default function NightOverlay({ onWake }) {
    useLowBacklight();
    return <Pressable role="button" aria-label={t('lock.wake')} onPress={onWake} style={styles.overlay} />;
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, backgroundColor: COLORS.nightScrim },
});
