import { useFormContext, useWatch } from 'react-hook-form';
import { ScheduleIcon } from '../../constants/icons';
import { usePoolClock } from '../../hooks/status';
import { t } from '../../locales';
import { getDateMask } from '../../utils/inputMasks';
import TextField from '../Form/TextField';
import SectionTitle from '../SectionTitle';
import SegmentedControl from '../SegmentedControl';

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_INPUT_PROPS = {
    mask: getDateMask,
    placeholder: t('guests.datePlaceholder'),
    inputMode: 'numeric',
    isInline: true,
};

export default function GuestDateFields() {
    const { setValue } = useFormContext();
    const [startsAt, expiresAt] = useWatch({ name: ['startsAt', 'expiresAt'] });
    const today = usePoolClock();
    const presets = [
        { value: '', label: t('guests.presets.always') },
        { value: today.format(DATE_FORMAT), label: t('guests.presets.today') },
        { value: today.add(6, 'day').format(DATE_FORMAT), label: t('guests.presets.week') },
    ];

    function applyPreset(lastDay) {
        setValue('startsAt', '', { shouldDirty: true, shouldValidate: true });
        setValue('expiresAt', lastDay, { shouldDirty: true, shouldValidate: true });
    }

    return (
        <>
            <SectionTitle icon={ScheduleIcon} title={t('guests.validity')} />
            <SegmentedControl
                label={t('guests.validity')}
                options={presets}
                value={startsAt === '' ? expiresAt : null}
                onChange={applyPreset}
            />
            <TextField name="startsAt" label={t('guests.firstDay')} {...DATE_INPUT_PROPS} />
            <TextField name="expiresAt" label={t('guests.lastDay')} {...DATE_INPUT_PROPS} />
        </>
    );
}
