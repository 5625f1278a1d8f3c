import { useState } from 'react';
import { GuestsIcon, HeartIcon, PersonIcon, ServiceIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useEditor } from '../../hooks/editor';
import { useGuests } from '../../hooks/guests';
import { t } from '../../locales';
import { describeDeniedAccess, describeGuest } from '../../utils/guestText';
import ListCard from '../ListCard';
import ListDetailScreen from '../ListDetailScreen';
import GuestForm from './GuestForm';
import IssuedPinDialog from './IssuedPinDialog';

const ROLE_ICONS = { family: HeartIcon, guest: PersonIcon, service: ServiceIcon };

export default function GuestsScreen() {
    const guestsQuery = useGuests();
    const editor = useEditor(guestsQuery.data);
    const [guestWithPin, setGuestWithPin] = useState(null);

    const renderGuest = (guest) => (
        <ListCard
            key={guest.id}
            icon={ROLE_ICONS[guest.role]}
            accent={guest.access === 'active' ? COLORS.water : null}
            title={guest.name}
            subtitle={describeGuest(guest)}
            warning={describeDeniedAccess(guest)}
            isSelected={guest.id === editor.item?.id}
            onPress={() => editor.open(guest)}
        />
    );

    return (
        <>
            <ListDetailScreen
                texts={t('guests.list')}
                icon={GuestsIcon}
                accent={COLORS.water}
                query={guestsQuery}
                editor={editor}
                renderItem={renderGuest}
                form={
                    <GuestForm
                        key={editor.formKey}
                        guest={editor.item}
                        onPinIssued={setGuestWithPin}
                        onClose={editor.close}
                    />
                }
            />
            {guestWithPin && <IssuedPinDialog guest={guestWithPin} onClose={() => setGuestWithPin(null)} />}
        </>
    );
}
