import { StyleSheet } from 'react-native';
import { CopyIcon } from '../../constants/icons';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { showToast } from '../../hooks/feedback';
import { copyGuestPin } from '../../hooks/guests';
import { t } from '../../locales';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Dialog from '../Dialog';
import Text from '../Text';

async function copyPin(pin) {
    if (await copyGuestPin(pin)) {
        showToast(t('guests.pinCopied'), 'success');
    } else {
        showToast(t('guests.pinNotCopied'), 'error');
    }
}

export default function IssuedPinDialog({ guest, onClose }) {
    return (
        <Dialog title={t('guests.pinTitle', { name: guest.name })} width={440} closesOnScrim={false} onClose={onClose}>
            <Text variant="display" testID="guest-pin" selectable style={styles.pin}>
                {guest.pin}
            </Text>
            <Text tone="muted">{t('guests.pinShownOnce')}</Text>
            <ButtonRow justifyContent="flex-end">
                <Button icon={CopyIcon} label={t('guests.copy')} onPress={() => copyPin(guest.pin)} />
                <Button variant="primary" label={t('common.done')} onPress={onClose} />
            </ButtonRow>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    pin: {
        paddingVertical: SPACING.lg,
        borderRadius: RADII.tile,
        backgroundColor: COLORS.inset,
        fontSize: 52,
        letterSpacing: 8,
        textAlign: 'center',
    },
});
