import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MinusIcon, PlusIcon } from '../constants/icons';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/announcement';
import { t } from '../locales';
import IconButton from './IconButton';
import Text from './Text';

/** `onStep` receives -1 or 1. */
export default function Stepper({ label, text, disabled, onStep }) {
    const [hasStepped, setHasStepped] = useState(false);
    useAnnouncement(hasStepped && text);

    function handleStep(direction) {
        setHasStepped(true);
        onStep(direction);
    }

    return (
        <View role="group" aria-label={label} style={styles.stepper}>
            <IconButton
                icon={MinusIcon}
                label={t('common.decrease', { label })}
                disabled={disabled}
                onPress={() => handleStep(-1)}
            />
            <Text
                variant={text.length > 5 ? 'subheading' : 'value'}
                tone={disabled ? 'muted' : 'default'}
                aria-live="polite"
                style={styles.value}
            >
                {text}
            </Text>
            <IconButton
                icon={PlusIcon}
                label={t('common.increase', { label })}
                disabled={disabled}
                onPress={() => handleStep(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: SPACING.xs,
        borderRadius: RADII.pill,
        backgroundColor: COLORS.controlStrong,
    },
    value: { minWidth: 72, textAlign: 'center' },
});
