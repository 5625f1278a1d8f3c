import { useState } from 'react';
import { SlidersIcon } from '../../constants/icons';
import { t } from '../../locales';
import ListRow from '../ListRow';
import EquipmentDialog from './EquipmentDialog';

export default function EquipmentRow() {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon={SlidersIcon}
                title={t('settings.circuits')}
                subtitle={t('settings.circuitsHint')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <EquipmentDialog onClose={() => setIsOpen(false)} />}
        </>
    );
}
