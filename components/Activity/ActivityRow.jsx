import { memo } from 'react';
import { PowerIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { usePool } from '../../hooks/pool';
import { describeAction, describeActor, describeFailure } from '../../utils/activityText';
import { getBodyAppearance, getSceneAppearance, HEAT_APPEARANCE } from '../../utils/appearance';
import { joinParts } from '../../utils/text';
import { formatPoolDayAndTime } from '../../utils/time';
import ListRow from '../ListRow';

function getEntryAppearance({ action, detail }) {
    switch (action) {
        case 'scene.run':
            return getSceneAppearance(detail);
        case 'circuit.set':
            return { icon: PowerIcon, accent: COLORS.water };
        case 'body.set':
            return detail.changes.heaterMode || detail.changes.setpoint ? HEAT_APPEARANCE : getBodyAppearance(detail);
        default:
            return HEAT_APPEARANCE;
    }
}

function ActivityRow({ entry }) {
    const { displayUnit } = usePool();
    const { icon, accent } = getEntryAppearance(entry);
    return (
        <ListRow
            icon={icon}
            accent={entry.detail.changes?.on === false ? null : accent}
            title={describeAction(entry, displayUnit)}
            titleLineCount={3}
            subtitle={joinParts(formatPoolDayAndTime(entry.at), describeActor(entry))}
            warning={describeFailure(entry)}
        />
    );
}

export default memo(ActivityRow);
