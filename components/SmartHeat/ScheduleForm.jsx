import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CONTROL_WIDTH, SPACING } from '../../constants/theme';
import { useParsedForm } from '../../hooks/form';
import { deleteHeatSchedule, saveHeatSchedule, useHeatEstimate } from '../../hooks/heatSchedules';
import { useLayout } from '../../hooks/layout';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { getBodyName } from '../../utils/equipmentText';
import { hasHeater } from '../../utils/heatRuns';
import { getTimeMask } from '../../utils/inputMasks';
import {
    buildEstimateRequest,
    createDefaultSchedule,
    getBodyDefaults,
    getScheduleFormValues,
    SCHEDULE_PARSERS,
    stepKeepWarmMinutes,
} from '../../utils/scheduleForm';
import { formatDuration } from '../../utils/time';
import ConfirmButton from '../ConfirmButton';
import FieldRow from '../Form/FieldRow';
import FormFrame from '../Form/FormFrame';
import TextField from '../Form/TextField';
import ToggleField from '../Form/ToggleField';
import Grid from '../Grid';
import SegmentedControl from '../SegmentedControl';
import SetpointStepper from '../SetpointStepper';
import Stepper from '../Stepper';
import DaysField from './DaysField';
import HeatEstimate from './HeatEstimate';

export default function ScheduleForm({ schedule, onClose }) {
    const { isWide } = useLayout();
    const { controller, allBodies } = useStatus();
    const bodies = allBodies.filter((body) => body.id === schedule?.bodyId || (hasHeater(body) && !body.missing));
    const form = useParsedForm({
        parsers: SCHEDULE_PARSERS,
        values: getScheduleFormValues(
            schedule ?? createDefaultSchedule(bodies.at(-1) ?? allBodies[0], controller.tempUnit),
        ),
    });
    const values = useWatch({ control: form.control });
    const [valuesByBodyId, setValuesByBodyId] = useState({});
    const estimateQuery = useHeatEstimate(buildEstimateRequest(values));
    const findBody = (bodyId) => allBodies.find(({ id }) => id === bodyId);

    function setValues(changes) {
        Object.entries(changes).forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));
    }

    // A spa's target must not carry over to the pool, but returning to a body brings its values back.
    function selectBody(newBodyId) {
        const { bodyId, targetTemp, keepWarmMinutes } = values;
        setValuesByBodyId({ ...valuesByBodyId, [bodyId]: { bodyId, targetTemp, keepWarmMinutes } });
        setValues(valuesByBodyId[newBodyId] ?? getBodyDefaults(findBody(newBodyId), controller.tempUnit));
    }

    return (
        <FormFrame
            form={form}
            summary={
                <HeatEstimate query={estimateQuery} targetTemp={values.targetTemp} isScheduleEnabled={values.enabled} />
            }
            summarizedField="days"
            extraAction={
                schedule && (
                    <ConfirmButton
                        textKey="heat.delete"
                        onConfirm={() => deleteHeatSchedule(schedule.id).then(onClose)}
                    />
                )
            }
            onSubmit={(parsedValues) => saveHeatSchedule({ id: schedule?.id, ...parsedValues }).then(onClose)}
            onCancel={onClose}
        >
            <FieldRow label={t('heat.water')}>
                <SegmentedControl
                    label={t('heat.water')}
                    options={bodies.map(({ id, kind }) => ({ value: id, label: getBodyName(kind) }))}
                    value={values.bodyId}
                    style={styles.bodyChoice}
                    onChange={selectBody}
                />
            </FieldRow>
            <FieldRow label={t('heat.target')}>
                <SetpointStepper
                    label={t('heat.target')}
                    value={values.targetTemp}
                    body={findBody(values.bodyId)}
                    controllerUnit={controller.tempUnit}
                    onChange={(targetTemp) => setValues({ targetTemp })}
                />
            </FieldRow>
            <TextField
                name="readyBy"
                label={t('heat.readyBy')}
                mask={getTimeMask}
                placeholder={t('heat.timePlaceholder')}
                inputMode="numeric"
                selectTextOnFocus
                isInline
            />
            <DaysField />
            <FieldRow label={t('heat.keepWarm')}>
                <Stepper
                    label={t('heat.keepWarm')}
                    text={formatDuration(values.keepWarmMinutes)}
                    onStep={(direction) =>
                        setValues({ keepWarmMinutes: stepKeepWarmMinutes(values.keepWarmMinutes, direction) })
                    }
                />
            </FieldRow>
            <Grid columnCount={isWide ? 2 : 1} columnGap={SPACING.xxl}>
                <ToggleField name="enabled" label={t('heat.enabled')} />
                <ToggleField name="showOnLock" label={t('favourites.showOnLock')} />
            </Grid>
        </FormFrame>
    );
}

const styles = StyleSheet.create({
    bodyChoice: { width: CONTROL_WIDTH },
});
