import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/connection';
import { createSubmitHandler } from '../../hooks/form';
import { useLayout } from '../../hooks/layout';
import { confirmDiscard, useUnsavedChanges } from '../../hooks/unsavedChanges';
import { t } from '../../locales';
import Button from '../Button';
import ScrollArea from '../ScrollArea';
import FieldError from './FieldError';
import Form from './Form';

/**
 * Scrolling fields above a fixed footer. `summary` and the error of the field `summarizedField` stay visible above the
 * buttons, and `extraAction` is a button at the footer's leading edge.
 */
export default function FormFrame({
    form,
    submitLabel = t('common.save'),
    submitVariant = 'primary',
    summary,
    summarizedField,
    extraAction,
    onSubmit,
    onCancel,
    children,
}) {
    const { hasWideWindow } = useLayout();
    const isOffline = useIsOffline();
    const { isDirty, isSubmitting, errors } = form.formState;
    const submitForm = createSubmitHandler(form, onSubmit);
    useUnsavedChanges(isDirty);

    return (
        <Form form={form} onSubmit={submitForm}>
            <ScrollArea>{children}</ScrollArea>
            {summary}
            <FieldError error={errors.root ?? errors[summarizedField]} />
            <View style={styles.footer}>
                {extraAction}
                {hasWideWindow && <View style={styles.fill} />}
                {hasWideWindow && <Button label={t('common.cancel')} onPress={() => confirmDiscard(onCancel)} />}
                <Button
                    variant={submitVariant}
                    label={submitLabel}
                    isLoading={isSubmitting}
                    disabled={isOffline}
                    onPress={submitForm}
                    style={!hasWideWindow && styles.fill}
                />
            </View>
        </Form>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    fill: { flex: 1 },
});
