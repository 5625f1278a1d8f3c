import { useState } from 'react';
import { AppError } from '../../common/AppError';
import { PIN_LENGTH } from '../../common/limits';
import { t } from '../../locales';
import Button from '../Button';
import Dialog from '../Dialog';
import ScrollArea from '../ScrollArea';
import PinPad from './PinPad';

/** Asks for a new owner PIN twice, then calls `onSubmit(pin)`. If that rejects, it starts again. */
export default function NewPinDialog({ onSubmit, onClose }) {
    const [firstEntry, setFirstEntry] = useState(null);

    async function handleEntry(pin) {
        if (firstEntry === null) {
            setFirstEntry(pin);
            return;
        }
        try {
            if (pin !== firstEntry) {
                throw new AppError('pin_mismatch');
            }
            await onSubmit(pin);
        } finally {
            setFirstEntry(null);
        }
    }

    const title = t(firstEntry === null ? 'pin.chooseTitle' : 'pin.repeatTitle');
    return (
        <Dialog title={title} width={380} hasHeader={false} onClose={onClose}>
            <ScrollArea>
                <PinPad title={title} hint={t('pin.lengthHint', PIN_LENGTH)} onSubmit={handleEntry} />
                <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
            </ScrollArea>
        </Dialog>
    );
}
