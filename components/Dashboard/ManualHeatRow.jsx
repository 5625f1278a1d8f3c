import { t } from '../../locales';
import { HEAT_APPEARANCE } from '../../utils/appearance';
import { describeHeatCause, getBodyName } from '../../utils/equipmentText';
import ListRow from '../ListRow';

export default function ManualHeatRow({ body, isLive }) {
    const { icon, accent } = HEAT_APPEARANCE;
    return (
        <ListRow
            icon={icon}
            accent={isLive ? accent : null}
            title={t('heat.manualTitle', { body: getBodyName(body.kind) })}
            subtitle={describeHeatCause(body)}
            isMuted={!isLive}
        />
    );
}
