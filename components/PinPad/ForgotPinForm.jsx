import { parsePassword, parsePin } from '../../common/inputs';
import { PIN_LENGTH } from '../../common/limits';
import { useParsedForm } from '../../hooks/form';
import { resetOwnerPin } from '../../hooks/pinSession';
import { t } from '../../locales';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';
import Text from '../Text';

export default function ForgotPinForm({ onSession, onCancel }) {
    const form = useParsedForm({
        parsers: { password: parsePassword, ownerPin: parsePin },
        values: { password: '', ownerPin: '' },
    });
    return (
        <FormFrame
            form={form}
            submitLabel={t('pin.resetSubmit')}
            onSubmit={async (values) => onSession(await resetOwnerPin(values))}
            onCancel={onCancel}
        >
            <Text tone="muted">{t('pin.resetMessage')}</Text>
            <TextField name="password" label={t('pin.accountPassword')} isSecret autoComplete="off" />
            <TextField
                name="ownerPin"
                label={t('pin.newOwnerPin')}
                hint={t('pin.lengthHint', PIN_LENGTH)}
                isSecret
                inputMode="numeric"
                autoComplete="off"
            />
        </FormFrame>
    );
}
