import { useState } from 'react';
import { parseName } from '../../common/inputs';
import { KeyIcon } from '../../constants/icons';
import { showToast } from '../../hooks/feedback';
import { useParsedForm } from '../../hooks/form';
import { saveKiosk, unlinkKiosk } from '../../hooks/kiosks';
import { t } from '../../locales';
import ConfirmButton from '../ConfirmButton';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';
import ListRow from '../ListRow';
import NewPinDialog from '../PinPad/NewPinDialog';

export default function KioskForm({ kiosk, onClose }) {
    const form = useParsedForm({ parsers: { name: parseName }, values: { name: kiosk.name } });
    const [isResettingPin, setIsResettingPin] = useState(false);

    async function submitPin(ownerPin) {
        await saveKiosk({ id: kiosk.id, ownerPin });
        setIsResettingPin(false);
        showToast(t('pin.changed'), 'success');
    }

    return (
        <FormFrame
            form={form}
            extraAction={
                <ConfirmButton
                    textKey="account.unlink"
                    name={kiosk.name}
                    onConfirm={() => unlinkKiosk(kiosk.id).then(onClose)}
                />
            }
            onSubmit={({ name }) => saveKiosk({ id: kiosk.id, name }).then(onClose)}
            onCancel={onClose}
        >
            <TextField name="name" label={t('common.name')} autoCapitalize="sentences" isLastField />
            <ListRow icon={KeyIcon} title={t('pin.resetTitle')} onPress={() => setIsResettingPin(true)} />
            {isResettingPin && <NewPinDialog onSubmit={submitPin} onClose={() => setIsResettingPin(false)} />}
        </FormFrame>
    );
}
