import { AppError } from '../../common/AppError';
import { GUEST_ROLES } from '../../common/enums';
import { parseDate, parseName } from '../../common/inputs';
import { KeyIcon } from '../../constants/icons';
import { useParsedForm } from '../../hooks/form';
import { deleteGuest, regenerateGuestPin, saveGuest } from '../../hooks/guests';
import { t } from '../../locales';
import ButtonRow from '../ButtonRow';
import ConfirmButton from '../ConfirmButton';
import FormFrame from '../Form/FormFrame';
import PickerField from '../Form/PickerField';
import TextField from '../Form/TextField';
import SectionTitle from '../SectionTitle';
import Text from '../Text';
import GuestDateFields from './GuestDateFields';

function parseOptionalDate(text) {
    return text.trim() === '' ? null : parseDate(text);
}

function parseLastDay(text, { startsAt }) {
    const lastDay = parseOptionalDate(text);
    if (lastDay && startsAt && lastDay < startsAt) {
        throw new AppError('date_order');
    }
    return lastDay;
}

const PARSERS = { name: parseName, startsAt: parseOptionalDate, expiresAt: parseLastDay };

export default function GuestForm({ guest, onPinIssued, onClose }) {
    const form = useParsedForm({
        parsers: PARSERS,
        values: {
            name: guest?.name ?? '',
            role: guest?.role ?? 'guest',
            startsAt: guest?.startsAt ?? '',
            expiresAt: guest?.expiresAt ?? '',
        },
    });
    const existingPinHint = t(guest?.revoked ? 'guests.revokedPinHint' : 'guests.existingPinHint');

    async function submitGuest(values) {
        const savedGuest = await saveGuest({ id: guest?.id, ...values });
        onClose();
        if (savedGuest.pin) {
            onPinIssued(savedGuest);
        }
    }

    return (
        <FormFrame
            form={form}
            extraAction={
                guest && (
                    <ConfirmButton
                        textKey="guests.delete"
                        name={guest.name}
                        onConfirm={() => deleteGuest(guest.id).then(onClose)}
                    />
                )
            }
            onSubmit={submitGuest}
            onCancel={onClose}
        >
            <TextField name="name" label={t('common.name')} autoCapitalize="words" />
            <PickerField
                name="role"
                label={t('guests.role')}
                options={GUEST_ROLES.map((role) => ({ value: role, label: t(`guests.roles.${role}`) }))}
            />
            <SectionTitle icon={KeyIcon} title={t('guests.pin')} />
            <Text variant="caption" tone="muted">
                {guest ? existingPinHint : t('guests.newPinHint')}
            </Text>
            {guest && (
                <ButtonRow>
                    <ConfirmButton
                        textKey="guests.regenerate"
                        name={guest.name}
                        variant="secondary"
                        onConfirm={() => regenerateGuestPin(guest.id).then(onPinIssued)}
                    />
                    {!guest.revoked && (
                        <ConfirmButton
                            textKey="guests.revoke"
                            name={guest.name}
                            onConfirm={() => saveGuest({ id: guest.id, revoked: true })}
                        />
                    )}
                </ButtonRow>
            )}
            <GuestDateFields />
        </FormFrame>
    );
}
