import { useState } from 'react';
import { BellIcon, MailIcon, PhoneIcon } from '../../constants/icons';
import { useIsOffline } from '../../hooks/connection';
import { t } from '../../locales';
import AlertsDialog from '../Alerts/AlertsDialog';
import ListRow from '../ListRow';
import Section from '../Section';
import UnitRow from '../Settings/UnitRow';
import Toggle from '../Toggle';

export default function PreferencesSection({ settings, updateSettings }) {
    const isOffline = useIsOffline();
    const [areAlertsOpen, setAreAlertsOpen] = useState(false);

    const renderToggleRow = (name, icon) => (
        <ListRow icon={icon} title={t(`account.${name}`)}>
            <Toggle
                label={t(`account.${name}`)}
                value={settings[name]}
                disabled={isOffline}
                onChange={(value) => updateSettings({ [name]: value })}
            />
        </ListRow>
    );

    return (
        <Section title={t('account.preferences')}>
            <ListRow icon={BellIcon} title={t('account.recentAlerts')} onPress={() => setAreAlertsOpen(true)} />
            {renderToggleRow('pushAlerts', PhoneIcon)}
            {renderToggleRow('emailAlerts', MailIcon)}
            <UnitRow settings={settings} updateSettings={updateSettings} />
            {areAlertsOpen && <AlertsDialog onClose={() => setAreAlertsOpen(false)} />}
        </Section>
    );
}
