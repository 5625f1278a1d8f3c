import { parsePassword } from '../../common/inputs';
import { deleteAccount } from '../../hooks/account';
import { useParsedForm } from '../../hooks/form';
import { t } from '../../locales';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';
import Text from '../Text';

export default function DeleteAccountForm({ onClose }) {
    const form = useParsedForm({ parsers: { password: parsePassword }, values: { password: '' } });
    return (
        <FormFrame
            form={form}
            submitLabel={t('account.deleteSubmit')}
            submitVariant="danger"
            onSubmit={deleteAccount}
            onCancel={onClose}
        >
            <Text>{t('account.deleteMessage')}</Text>
            <TextField name="password" label={t('signIn.password')} autoComplete="current-password" isSecret />
        </FormFrame>
    );
}
