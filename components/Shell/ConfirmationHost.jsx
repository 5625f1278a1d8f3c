import { answerConfirmation, useConfirmation } from '../../hooks/feedback';
import { t } from '../../locales';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Dialog from '../Dialog';
import Text from '../Text';

export default function ConfirmationHost() {
    const confirmation = useConfirmation();
    if (!confirmation) {
        return null;
    }
    const { title, message, confirmLabel, cancelLabel = t('common.cancel') } = confirmation;
    return (
        <Dialog title={title} width={460} hasHeader={false} onClose={() => answerConfirmation(false)}>
            <Text variant="heading" role="heading">
                {title}
            </Text>
            <Text tone="muted">{message}</Text>
            <ButtonRow justifyContent="flex-end">
                <Button label={cancelLabel} onPress={() => answerConfirmation(false)} />
                {confirmLabel && (
                    <Button variant="danger" label={confirmLabel} onPress={() => answerConfirmation(true)} />
                )}
            </ButtonRow>
        </Dialog>
    );
}
