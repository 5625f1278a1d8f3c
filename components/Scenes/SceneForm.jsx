import { useState } from 'react';
import { useController } from 'react-hook-form';
import { parseName } from '../../common/inputs';
import { useParsedForm } from '../../hooks/form';
import { deleteScene, saveScene } from '../../hooks/scenes';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import {
    buildItemEntries,
    captureSetup,
    findTarget,
    parseItemEntries,
    recaptureEntries,
    updateEntry,
} from '../../utils/sceneItems';
import Button from '../Button';
import ConfirmButton from '../ConfirmButton';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';
import ToggleField from '../Form/ToggleField';
import SectionTitle from '../SectionTitle';
import Text from '../Text';
import SceneItemRow from './SceneItemRow';

const PARSERS = { name: parseName, items: parseItemEntries };

export default function SceneForm({ scene, onClose }) {
    const status = useStatus();
    // Captured once, so that a status push does not change the open form.
    const [capturedItems] = useState(() => captureSetup(status));
    const form = useParsedForm({
        parsers: PARSERS,
        values: {
            name: scene?.name ?? '',
            showOnLock: scene?.showOnLock ?? false,
            items: buildItemEntries(scene, capturedItems),
        },
    });
    const { value: entries, onChange: setEntries } = useController({ control: form.control, name: 'items' }).field;
    const capturedHint = t(status.isLive ? 'scenes.capturedHint' : 'scenes.lastKnownHint');

    return (
        <FormFrame
            form={form}
            summarizedField="items"
            extraAction={
                scene && (
                    <ConfirmButton
                        textKey="scenes.delete"
                        name={scene.name}
                        onConfirm={() => deleteScene(scene.id).then(onClose)}
                    />
                )
            }
            onSubmit={(values) => saveScene({ id: scene?.id, ...values }).then(onClose)}
            onCancel={onClose}
        >
            <TextField name="name" label={t('common.name')} autoCapitalize="sentences" />
            <ToggleField name="showOnLock" label={t('favourites.showOnLock')} />
            <SectionTitle title={t('scenes.itemsTitle')} />
            <Text variant="caption" tone="muted">
                {scene ? t('scenes.itemsHint') : capturedHint}
            </Text>
            {Object.values(entries).map((entry) => (
                <SceneItemRow
                    key={entry.targetId}
                    entry={entry}
                    target={findTarget(entry, status)}
                    controllerUnit={status.controller.tempUnit}
                    onChange={(changes) => setEntries(updateEntry(entries, entry, changes, status.controller))}
                />
            ))}
            {scene && (
                <Button
                    label={t('scenes.recapture')}
                    disabled={!status.isLive}
                    onPress={() => setEntries(recaptureEntries(entries, status))}
                />
            )}
        </FormFrame>
    );
}
