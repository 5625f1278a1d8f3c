import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PIN_LENGTH } from '../../common/limits';
import { ArrowRightIcon, BackspaceIcon } from '../../constants/icons';
import { COLORS, DISABLED_OPACITY, FONTS, RADII, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/announcement';
import { useKeyDown } from '../../hooks/hardwareKeys';
import { useLayout } from '../../hooks/layout';
import { t } from '../../locales';
import { getErrorMessage } from '../../utils/errorText';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import PinDots from './PinDots';

/** `onSubmit(pin)` may reject, and its error shows under the dots. A `lockoutMessage` disables the pad. */
export default function PinPad({ title, hint, lockoutMessage, onSubmit }) {
    const { isShort } = useLayout();
    const [pin, setPin] = useState('');
    const [errorMessage, setErrorMessage] = useState(null);
    const [isSubmitting, setIsSubmitting] = useState(false);
    const isDisabled = isSubmitting || Boolean(lockoutMessage);
    const canSubmit = !isDisabled && pin.length >= PIN_LENGTH.min;
    useAnnouncement(lockoutMessage ? t('errors.pin_locked') : errorMessage);

    function appendDigit(digit) {
        setErrorMessage(null);
        setPin((digits) => (digits + digit).slice(0, PIN_LENGTH.max));
    }

    function removeDigit() {
        setPin((digits) => digits.slice(0, -1));
    }

    async function submitPin() {
        setIsSubmitting(true);
        try {
            await onSubmit(pin);
        } catch (error) {
            setErrorMessage(getErrorMessage(error));
        }
        setPin('');
        setIsSubmitting(false);
    }

    useKeyDown((event) => {
        if (/^\d$/.test(event.key) && !isDisabled) {
            appendDigit(event.key);
        } else if (event.key === 'Backspace') {
            removeDigit();
        } else if (event.key === 'Enter' && canSubmit && event.target.role !== 'button') {
            submitPin();
        }
    });

    const [keySize, gap] = isShort ? [64, 10] : [80, 16];
    const keyStyle = [styles.key, { width: keySize, height: keySize }, lockoutMessage && styles.lockedKey];
    const renderDigitKey = (digit) => (
        <Touchable key={digit} disabled={isDisabled} onPress={() => appendDigit(digit)} style={keyStyle}>
            <Text variant="title" style={styles.digit}>
                {digit}
            </Text>
        </Touchable>
    );
    const errorText = lockoutMessage ?? errorMessage;

    return (
        <View style={styles.pad}>
            <Text variant="heading" role="heading" style={styles.centred}>
                {title}
            </Text>
            <PinDots digitCount={pin.length} />
            <Text
                variant="caption"
                tone={errorText ? 'error' : 'muted'}
                aria-live="polite"
                style={[styles.centred, styles.message]}
            >
                {errorText ?? hint}
            </Text>
            <View style={[styles.keys, { gap, width: 3 * keySize + 2 * gap + 1 }]}>
                {[...'123456789'].map(renderDigitKey)}
                <IconButton
                    icon={BackspaceIcon}
                    label={t('pin.deleteDigit')}
                    disabled={isDisabled}
                    onPress={removeDigit}
                    style={keyStyle}
                />
                {renderDigitKey('0')}
                <IconButton
                    icon={ArrowRightIcon}
                    label={t('pin.submit')}
                    disabled={!canSubmit}
                    onPress={submitPin}
                    style={[keyStyle, styles.submitKey]}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pad: { alignItems: 'center', gap: SPACING.md },
    centred: { textAlign: 'center' },
    message: { minHeight: 19 },
    keys: { flexDirection: 'row', flexWrap: 'wrap' },
    key: {
        borderRadius: RADII.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: COLORS.controlStrong,
    },
    lockedKey: { opacity: DISABLED_OPACITY },
    submitKey: { backgroundColor: COLORS.selection },
    digit: { fontFamily: FONTS.medium },
});
