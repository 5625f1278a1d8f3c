import { useState } from 'react';
import { KeyIcon, SignOutIcon, TrashIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useConfirmedAction } from '../../hooks/resource';
import { signOutAccount } from '../../hooks/session';
import { t } from '../../locales';
import FormDialog from '../Form/FormDialog';
import ListRow from '../ListRow';
import Section from '../Section';
import ChangePasswordForm from './ChangePasswordForm';
import DeleteAccountForm from './DeleteAccountForm';

export default function SignInSection({ email }) {
    const [openForm, setOpenForm] = useState(null);
    const signOut = useConfirmedAction(t('account.signOut'), signOutAccount);
    const closeForm = () => setOpenForm(null);
    return (
        <Section title={t('account.signIn')}>
            <ListRow icon={KeyIcon} title={t('account.changePassword')} onPress={() => setOpenForm('changePassword')} />
            <ListRow icon={SignOutIcon} title={t('common.signOut')} subtitle={email} onPress={signOut.start} />
            <ListRow
                icon={TrashIcon}
                accent={COLORS.error}
                title={t('account.deleteAccount')}
                onPress={() => setOpenForm('deleteAccount')}
            />
            {openForm && (
                <FormDialog title={t(`account.${openForm}`)} onClose={closeForm}>
                    {openForm === 'changePassword' ? (
                        <ChangePasswordForm onClose={closeForm} />
                    ) : (
                        <DeleteAccountForm onClose={closeForm} />
                    )}
                </FormDialog>
            )}
        </Section>
    );
}
