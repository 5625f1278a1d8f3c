import { useState } from 'react';
import { ControllerIcon } from '../../constants/icons';
import { useIsOffline } from '../../hooks/connection';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import ListRow from '../ListRow';
import SwitchSystemDialog from '../PoolSystems/SwitchSystemDialog';
import Section from '../Section';
import EquipmentRow from './EquipmentRow';

export default function SystemSettings({ updateSettings }) {
    const { controller } = useStatus();
    const [isSwitching, setIsSwitching] = useState(false);
    return (
        <Section title={t('settings.system')}>
            <ListRow
                icon={ControllerIcon}
                title={t('settings.switchController')}
                subtitle={controller?.name}
                disabled={useIsOffline()}
                onPress={() => setIsSwitching(true)}
            />
            <EquipmentRow />
            {isSwitching && (
                <SwitchSystemDialog
                    onSelect={(controllerId) => updateSettings({ controllerId })}
                    onClose={() => setIsSwitching(false)}
                />
            )}
        </Section>
    );
}
