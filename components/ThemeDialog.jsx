import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { useLayout } from '../hooks/layout';
import { useStatus } from '../hooks/status';
import { t } from '../locales';
import Dialog from './Dialog';
import Grid from './Grid';
import ScrollArea from './ScrollArea';
import Text from './Text';
import ThemeSwatch from './ThemeSwatch';
import Touchable from './Touchable';

/** `themes` may include null, for a scene item that leaves the colour as it is. */
export default function ThemeDialog({ circuit, themes = circuit.colorThemes, selectedTheme, onSelect, onClose }) {
    const { hasWideWindow } = useLayout();
    const isControllerWide = useStatus().controller?.themeScope === 'controller';

    function selectTheme(theme) {
        onSelect(theme);
        onClose();
    }

    return (
        <Dialog
            title={isControllerWide ? t('equipment.sharedThemeTitle') : t('equipment.theme', { name: circuit.name })}
            width={640}
            onClose={onClose}
        >
            {isControllerWide && <Text tone="muted">{t('equipment.sharedThemeMessage')}</Text>}
            <ScrollArea role="radiogroup" aria-label={t('equipment.themes')}>
                <Grid columnCount={hasWideWindow ? 3 : 2}>
                    {themes.map((theme) => (
                        <Touchable
                            key={theme}
                            role="radio"
                            aria-checked={theme === selectedTheme}
                            onPress={() => selectTheme(theme)}
                            style={[styles.option, theme === selectedTheme && styles.selectedOption]}
                        >
                            <ThemeSwatch theme={theme} />
                            <Text variant="label" style={styles.name}>
                                {theme ?? t('scenes.keepTheme')}
                            </Text>
                        </Touchable>
                    ))}
                </Grid>
            </ScrollArea>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    option: {
        flexGrow: 1,
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.tile,
        backgroundColor: COLORS.control,
    },
    selectedOption: { backgroundColor: COLORS.selection },
    name: { flex: 1 },
});
