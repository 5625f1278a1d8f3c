import { parseNewPassword, parsePassword } from '../../common/inputs';
import { PASSWORD_LENGTH } from '../../common/limits';
import { changePassword } from '../../hooks/account';
import { showToast } from '../../hooks/feedback';
import { useParsedForm } from '../../hooks/form';
import { t } from '../../locales';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';

export default function ChangePasswordForm({ onClose }) {
    const form = useParsedForm({
        parsers: { currentPassword: parsePassword, newPassword: parseNewPassword },
        values: { currentPassword: '', newPassword: '' },
    });

    async function submitPasswords(values) {
        await changePassword(values);
        onClose();
        showToast(t('account.passwordChanged'), 'success');
    }

    return (
        <FormFrame form={form} onSubmit={submitPasswords} onCancel={onClose}>
            <TextField
                name="currentPassword"
                label={t('account.currentPassword')}
                autoComplete="current-password"
                isSecret
                nextField="newPassword"
            />
            <TextField
                name="newPassword"
                label={t('signIn.newPassword')}
                hint={t('signIn.passwordHint', PASSWORD_LENGTH)}
                autoComplete="new-password"
                isSecret
                isLastField
            />
        </FormFrame>
    );
}
