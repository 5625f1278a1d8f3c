import { router } from 'expo-router';
import { useState } from 'react';
import { CONTROLLER_FAMILIES } from '../../common/enums';
import { ControllerIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { selectController } from '../../hooks/controllers';
import { t } from '../../locales';
import FormDialog from '../Form/FormDialog';
import ListCard from '../ListCard';
import Screen from '../Screen';
import ScrollPage from '../ScrollPage';
import Text from '../Text';
import SystemForm from './SystemForm';

function showAddedSystem(controller) {
    selectController(controller.id);
    router.dismissTo('/phone');
}

export default function AddSystemScreen() {
    const [family, setFamily] = useState(null);
    return (
        <Screen title={t('systems.add')} hasBackButton>
            <ScrollPage>
                <Text tone="muted">{t('systems.chooseProduct')}</Text>
                {CONTROLLER_FAMILIES.map((option) => (
                    <ListCard
                        key={option}
                        icon={ControllerIcon}
                        accent={COLORS.water}
                        title={t(`systems.families.${option}.name`)}
                        subtitle={t(`systems.families.${option}.description`)}
                        onPress={() => setFamily(option)}
                    />
                ))}
            </ScrollPage>
            {family && (
                <FormDialog title={t(`systems.families.${family}.name`)} onClose={() => setFamily(null)}>
                    <SystemForm
                        family={family}
                        controller={null}
                        onSaved={showAddedSystem}
                        onClose={() => setFamily(null)}
                    />
                </FormDialog>
            )}
        </Screen>
    );
}
