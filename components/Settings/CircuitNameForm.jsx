import { parseName } from '../../common/inputs';
import { useParsedForm } from '../../hooks/form';
import { saveCircuit } from '../../hooks/status';
import { t } from '../../locales';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';

/** An empty name restores the controller's own. */
function parseCircuitName(text) {
    return text.trim() === '' ? null : parseName(text);
}

export default function CircuitNameForm({ circuit, onClose }) {
    const form = useParsedForm({ parsers: { name: parseCircuitName }, values: { name: circuit.name } });
    return (
        <FormFrame
            form={form}
            onSubmit={({ name }) => saveCircuit({ id: circuit.id, name }).then(onClose)}
            onCancel={onClose}
        >
            <TextField
                name="name"
                label={t('common.name')}
                hint={t('settings.defaultNameHint', { name: circuit.defaultName })}
                autoCapitalize="sentences"
                autoFocus
                isLastField
            />
        </FormFrame>
    );
}
