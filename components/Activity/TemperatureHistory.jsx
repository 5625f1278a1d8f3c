import { useState } from 'react';
import { ActivityIcon } from '../../constants/icons';
import { useTemperatureHistory } from '../../hooks/activity';
import { usePool } from '../../hooks/pool';
import { t } from '../../locales';
import { buildHistoryPlot } from '../../utils/historyPlot';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import HistoryChart from './HistoryChart';

const AXIS_FORMATS = { day: 'HH:mm', week: 'ddd D' };

export default function TemperatureHistory() {
    const { displayUnit } = usePool();
    const [range, setRange] = useState('day');
    const historyQuery = useTemperatureHistory(range);

    function renderHistory(history) {
        const plot = buildHistoryPlot(history, displayUnit);
        return plot ? (
            <HistoryChart plot={plot} timeFormat={AXIS_FORMATS[range]} />
        ) : (
            <EmptyState
                icon={ActivityIcon}
                title={t('activity.noHistoryTitle')}
                message={t('activity.noHistoryMessage')}
            />
        );
    }

    return (
        <Section icon={ActivityIcon} title={t('activity.historyTitle')} isFullHeight>
            <SegmentedControl
                label={t('activity.range')}
                options={Object.keys(AXIS_FORMATS).map((value) => ({ value, label: t(`activity.ranges.${value}`) }))}
                value={range}
                onChange={setRange}
            />
            <QueryState query={historyQuery}>{renderHistory}</QueryState>
        </Section>
    );
}
