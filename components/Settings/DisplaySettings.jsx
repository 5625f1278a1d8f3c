import { MoonIcon, SunriseIcon, SunsetIcon } from '../../constants/icons';
import { useIsOffline } from '../../hooks/connection';
import { t } from '../../locales';
import { formatHour } from '../../utils/time';
import ListRow from '../ListRow';
import Section from '../Section';
import Stepper from '../Stepper';
import Toggle from '../Toggle';
import UnitRow from './UnitRow';

const HOURS_PER_DAY = 24;

/** Steps around the clock and skips `otherHour`, because equal hours would be an empty range. */
function stepHour(hour, direction, otherHour) {
    const nextHour = (hour + direction + HOURS_PER_DAY) % HOURS_PER_DAY;
    return nextHour === otherHour ? stepHour(nextHour, direction, otherHour) : nextHour;
}

export default function DisplaySettings({ settings, updateSettings }) {
    const isOffline = useIsOffline();

    const renderHourRow = (name, otherName, icon) => (
        <ListRow icon={icon} title={t(`settings.${name}`)} isMuted={!settings.dimEnabled}>
            <Stepper
                label={t(`settings.${name}`)}
                text={formatHour(settings[name])}
                disabled={isOffline || !settings.dimEnabled}
                onStep={(direction) =>
                    updateSettings({ [name]: stepHour(settings[name], direction, settings[otherName]) })
                }
            />
        </ListRow>
    );

    return (
        <Section title={t('settings.display')}>
            <UnitRow settings={settings} updateSettings={updateSettings} />
            <ListRow icon={MoonIcon} title={t('settings.dim')} subtitle={t('settings.dimHint')}>
                <Toggle
                    label={t('settings.dim')}
                    value={settings.dimEnabled}
                    disabled={isOffline}
                    onChange={(dimEnabled) => updateSettings({ dimEnabled })}
                />
            </ListRow>
            {renderHourRow('dimStartHour', 'dimEndHour', SunsetIcon)}
            {renderHourRow('dimEndHour', 'dimStartHour', SunriseIcon)}
        </Section>
    );
}
