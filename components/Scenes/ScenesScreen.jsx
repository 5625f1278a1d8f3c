import { SceneIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useEditor } from '../../hooks/editor';
import { useScenes } from '../../hooks/scenes';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import ListDetailScreen from '../ListDetailScreen';
import SceneCard from './SceneCard';
import SceneForm from './SceneForm';

export default function ScenesScreen() {
    const scenesQuery = useScenes();
    const status = useStatus();
    const editor = useEditor(scenesQuery.data, status.controller?.id);
    return (
        <ListDetailScreen
            texts={t('scenes.list')}
            icon={SceneIcon}
            accent={COLORS.scene}
            query={scenesQuery}
            editor={editor}
            needsPool
            canCreate={status.bodies.length + status.circuits.length > 0}
            renderItem={(scene) => (
                <SceneCard
                    key={scene.id}
                    scene={scene}
                    status={status}
                    isSelected={scene.id === editor.item?.id}
                    onPress={() => editor.open(scene)}
                />
            )}
            form={<SceneForm key={editor.formKey} scene={editor.item} onClose={editor.close} />}
        />
    );
}
