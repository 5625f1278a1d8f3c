import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronRightIcon } from '../../constants/icons';
import { COLORS, MIN_TARGET_SIZE } from '../../constants/theme';
import { t } from '../../locales';
import Text from '../Text';
import ThemeDialog from '../ThemeDialog';
import ThemeSwatch from '../ThemeSwatch';
import Touchable from '../Touchable';

export default function SceneThemeButton({ circuit, theme, onChange }) {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <Touchable onPress={() => setIsDialogOpen(true)} style={styles.button}>
                <ThemeSwatch theme={theme} />
                <Text style={styles.name}>{theme ?? t('scenes.keepTheme')}</Text>
                <ChevronRightIcon size={20} color={COLORS.textMuted} />
            </Touchable>
            {isDialogOpen && (
                <ThemeDialog
                    circuit={circuit}
                    themes={[null, ...circuit.colorThemes]}
                    selectedTheme={theme}
                    onSelect={onChange}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
    name: { flex: 1 },
});
