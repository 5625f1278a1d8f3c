import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { removeController, saveController, testConnection } from '../../hooks/controllers';
import { useParsedForm } from '../../hooks/form';
import { t } from '../../locales';
import {
    canSaveAfterTest,
    getSystemFormValues,
    hasOptionFields,
    hasPasswordField,
    pickConnectionFields,
    SYSTEM_PARSERS,
} from '../../utils/systemForm';
import ConfirmButton from '../ConfirmButton';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';
import Text from '../Text';
import ConnectionTestResult from './ConnectionTestResult';
import LegacyOptionFields from './LegacyOptionFields';
import TimeZoneField from './TimeZoneField';

/** The submit button tests new or changed connection details first, and saves once the test allows it. */
export default function SystemForm({ family, controller, onSaved, onClose }) {
    const savedValues = getSystemFormValues(controller);
    const form = useParsedForm({ parsers: SYSTEM_PARSERS, values: savedValues });
    const [lastTest, setLastTest] = useState(null);

    const getConnectionKey = (values) => JSON.stringify(pickConnectionFields(family, values));
    const connectionKey = getConnectionKey(useWatch({ control: form.control }));
    const isConnectionChanged = !controller || connectionKey !== getConnectionKey(savedValues);
    const testResult = lastTest?.connectionKey === connectionKey ? lastTest.result : null;
    const canSave = !isConnectionChanged || (testResult !== null && canSaveAfterTest(testResult));

    async function runTest(values) {
        Keyboard.dismiss();
        const result = await testConnection({
            family,
            controllerId: controller?.id,
            ...pickConnectionFields(family, values),
        });
        setLastTest({ connectionKey, result });
    }

    async function saveSystem(values) {
        const identity = controller ? { id: controller.id } : { family };
        const connection = isConnectionChanged ? pickConnectionFields(family, values) : {};
        onSaved(await saveController({ ...identity, name: values.name, timeZone: values.timeZone, ...connection }));
    }

    return (
        <FormFrame
            form={form}
            submitLabel={t(canSave ? 'common.save' : 'systems.test')}
            summary={<ConnectionTestResult result={testResult} isTesting={form.formState.isSubmitting && !canSave} />}
            extraAction={
                controller && (
                    <ConfirmButton
                        textKey="systems.remove"
                        name={controller.name}
                        onConfirm={() => removeController(controller.id).then(onClose)}
                    />
                )
            }
            onSubmit={canSave ? saveSystem : runTest}
            onCancel={onClose}
        >
            {controller?.offlineReason && (
                <Text tone="warning">{t(`connection.reasons.${controller.offlineReason}`)}</Text>
            )}
            {controller?.offlineReason === 'wrong_device' && (
                <ConfirmButton
                    textKey="systems.acceptDevice"
                    variant="secondary"
                    onConfirm={() => saveController({ id: controller.id, acceptNewDevice: true })}
                />
            )}
            <TextField
                name="name"
                label={t('common.name')}
                placeholder={t('systems.namePlaceholder')}
                autoCapitalize="sentences"
                nextField="address"
            />
            <TextField
                name="address"
                label={t('systems.address')}
                placeholder={t('systems.addressPlaceholder')}
                hint={t(`systems.families.${family}.addressHint`)}
                inputMode="url"
            />
            {hasPasswordField(family) && (
                <TextField
                    name="password"
                    label={t('systems.password')}
                    hint={t(controller?.hasPassword ? 'systems.keepPasswordHint' : 'systems.passwordHint')}
                    autoComplete="off"
                    isSecret
                />
            )}
            {hasOptionFields(family) && <LegacyOptionFields />}
            <TimeZoneField />
        </FormFrame>
    );
}
