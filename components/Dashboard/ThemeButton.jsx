import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PaletteIcon } from '../../constants/icons';
import { COLORS, RADII } from '../../constants/theme';
import { sendCommand } from '../../hooks/commands';
import { t } from '../../locales';
import ThemeDialog from '../ThemeDialog';
import ThemeSwatch from '../ThemeSwatch';
import Touchable from '../Touchable';

export default function ThemeButton({ circuit, disabled }) {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <Touchable
                aria-label={t('equipment.theme', { name: circuit.name })}
                disabled={disabled}
                onPress={() => setIsDialogOpen(true)}
                style={styles.button}
            >
                {circuit.on && circuit.colorTheme && !disabled ? (
                    <ThemeSwatch theme={circuit.colorTheme} />
                ) : (
                    <PaletteIcon size={22} color={COLORS.textMuted} strokeWidth={1.8} />
                )}
            </Touchable>
            {isDialogOpen && (
                <ThemeDialog
                    circuit={circuit}
                    selectedTheme={circuit.colorTheme}
                    onSelect={(colorTheme) => sendCommand('circuit', circuit.id, { on: true, colorTheme })}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { width: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
