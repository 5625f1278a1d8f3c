import { use, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { HideIcon, ShowIcon } from '../../constants/icons';
import { COLORS, CONTROL_WIDTH, FONTS, MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/theme';
import { reportUserInput } from '../../hooks/idle';
import { t } from '../../locales';
import IconButton from '../IconButton';
import Text from '../Text';
import FieldError from './FieldError';
import FieldRow from './FieldRow';
import { SubmitContext } from './Form';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

function useReturnKeyProps(nextField, isLastField) {
    const { setFocus, formState } = useFormContext();
    const submitForm = use(SubmitContext);
    if (nextField) {
        return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextField) };
    }
    return isLastField
        ? { enterKeyHint: 'go', onSubmitEditing: () => !formState.isSubmitting && submitForm() }
        : { enterKeyHint: 'done' };
}

/** The return key moves to `nextField`, or submits if `isLastField`. `isInline` puts a short input beside its label. */
export default function TextField({
    name,
    label,
    hint,
    isSecret = false,
    isInline = false,
    nextField,
    isLastField,
    ...inputProps
}) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ name });
    const returnKeyProps = useReturnKeyProps(nextField, isLastField);
    const [isRevealed, setIsRevealed] = useState(false);
    const Input = inputProps.mask ? MaskInput : TextInput;

    function handleChangeText(text) {
        // Touches on the system keyboard do not reach the app's views.
        reportUserInput();
        onChange(text);
    }

    const input = (
        <View>
            <Input
                ref={ref}
                aria-label={label}
                aria-invalid={Boolean(error)}
                value={value}
                onChangeText={handleChangeText}
                onBlur={onBlur}
                secureTextEntry={isSecret && !isRevealed}
                keyboardAppearance="dark"
                disableFullscreenUI
                placeholderTextColor={COLORS.textMuted}
                selectionColor={COLORS.scene}
                maxFontSizeMultiplier={1.4}
                style={[
                    styles.input,
                    isInline && styles.inlineInput,
                    isSecret && styles.secretInput,
                    error && styles.invalidInput,
                ]}
                {...VERBATIM_INPUT_PROPS}
                {...returnKeyProps}
                {...inputProps}
            />
            {isSecret && (
                <IconButton
                    icon={isRevealed ? HideIcon : ShowIcon}
                    label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
                    color={COLORS.textMuted}
                    onPress={() => setIsRevealed(!isRevealed)}
                    style={styles.revealButton}
                />
            )}
        </View>
    );

    return (
        <View style={styles.field}>
            {!isInline && <Text tone="muted">{label}</Text>}
            {isInline ? <FieldRow label={label}>{input}</FieldRow> : input}
            <FieldError error={error} />
            {Boolean(hint) && !error && (
                <Text variant="caption" tone="muted">
                    {hint}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    input: {
        minHeight: 52,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: COLORS.controlStrong,
        outlineOffset: -1,
        backgroundColor: COLORS.control,
        color: COLORS.text,
        fontFamily: FONTS.regular,
        fontSize: 17,
    },
    inlineInput: { width: CONTROL_WIDTH, textAlign: 'center', fontFamily: FONTS.medium },
    secretInput: { paddingRight: MIN_TARGET_SIZE + SPACING.sm },
    invalidInput: { borderColor: COLORS.error },
    revealButton: { position: 'absolute', top: 2, right: SPACING.xs },
});
