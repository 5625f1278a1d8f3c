import { AirIcon, OfflineIcon, OnlineIcon } from '../constants/icons';
import { COLORS } from '../constants/theme';
import { usePool } from '../hooks/pool';
import { useStatus } from '../hooks/status';
import { t } from '../locales';
import { formatReading } from '../utils/temperatureText';
import ButtonRow from './ButtonRow';
import Pill from './Pill';

export default function StatusPills({ showsSystemName = true }) {
    const { displayUnit } = usePool();
    const { controller, isLive } = useStatus();
    if (!controller) {
        return null;
    }
    return (
        <ButtonRow>
            <Pill
                icon={AirIcon}
                text={t('equipment.air', { temperature: formatReading(controller.airTemp, displayUnit) })}
                isMuted={!isLive}
            />
            {showsSystemName && (
                <Pill
                    icon={isLive ? OnlineIcon : OfflineIcon}
                    iconColor={isLive ? COLORS.success : COLORS.textMuted}
                    text={controller.name}
                    isMuted={!isLive}
                />
            )}
        </ButtonRow>
    );
}
