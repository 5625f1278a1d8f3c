import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DAY_PATTERNS, WEEK_DAYS } from '../../constants/days';
import { useLayout } from '../../hooks/layout';
import { t } from '../../locales';
import { findDayPattern, getDayName } from '../../utils/heatText';
import { decodeDays, encodeDays } from '../../utils/scheduleForm';
import ChipGroup from '../Form/ChipGroup';
import PickerRow from '../Form/PickerRow';

const PATTERNS = [...Object.keys(DAY_PATTERNS), 'custom'];

export default function DaysField() {
    const { isWide } = useLayout();
    const { value, onChange } = useController({ name: 'days' }).field;
    // Choosing Custom changes no day, so the days alone would still show the previous pattern.
    const [isCustomChosen, setIsCustomChosen] = useState(false);
    const days = decodeDays(value);

    function choosePattern(pattern) {
        setIsCustomChosen(pattern === 'custom');
        onChange(encodeDays(DAY_PATTERNS[pattern] ?? days));
    }

    return (
        <>
            <PickerRow
                label={t('heat.repeat')}
                options={PATTERNS.map((pattern) => ({ value: pattern, label: t(`heat.patterns.${pattern}`) }))}
                value={isCustomChosen ? 'custom' : findDayPattern(days)}
                onChange={choosePattern}
            />
            <ChipGroup
                label={t('heat.days')}
                options={WEEK_DAYS.map((day) => ({ value: day, label: getDayName(day) }))}
                values={days}
                columnCount={isWide ? 7 : 4}
                onChange={(selectedDays) => onChange(encodeDays(selectedDays))}
            />
        </>
    );
}
