import { router } from 'expo-router';
import { PlusIcon } from '../../constants/icons';
import { useControllers } from '../../hooks/controllers';
import { useEditor } from '../../hooks/editor';
import { t } from '../../locales';
import Button from '../Button';
import FormDialog from '../Form/FormDialog';
import SystemForm from '../PoolSystems/SystemForm';
import SystemRow from '../PoolSystems/SystemRow';
import QueryState from '../QueryState';
import Section from '../Section';

export default function SystemsSection() {
    const controllersQuery = useControllers();
    const editor = useEditor(controllersQuery.data);

    const renderController = (controller) => (
        <SystemRow key={controller.id} controller={controller} onPress={() => editor.open(controller)} />
    );

    return (
        <Section title={t('systems.title')}>
            <QueryState query={controllersQuery}>{(controllers) => controllers.map(renderController)}</QueryState>
            <Button icon={PlusIcon} label={t('systems.add')} onPress={() => router.push('/phone/add-system')} />
            {editor.isOpen && (
                <FormDialog title={t(`systems.families.${editor.item.family}.name`)} onClose={editor.close}>
                    <SystemForm
                        family={editor.item.family}
                        controller={editor.item}
                        onSaved={editor.close}
                        onClose={editor.close}
                    />
                </FormDialog>
            )}
        </Section>
    );
}
