import { clampSetpoint, stepSetpoint } from '../common/temperature';
import { DEFAULT_SETPOINTS } from '../constants/setpoints';
import { usePool } from '../hooks/pool';
import { t } from '../locales';
import { formatSetpoint } from '../utils/temperatureText';
import Stepper from './Stepper';

/** Steps `value` (°F or null) through the setpoints that a controller using `controllerUnit` can store for `body`. */
export default function SetpointStepper({ label, value, body, controllerUnit, disabled, onChange }) {
    const { displayUnit } = usePool();

    function handleStep(direction) {
        const nextValue =
            value === null
                ? clampSetpoint(DEFAULT_SETPOINTS[body.kind], body, controllerUnit)
                : stepSetpoint(value, direction, body, controllerUnit);
        if (nextValue !== value) {
            onChange(nextValue);
        }
    }

    const text = value === null ? t('equipment.noSetpoint') : formatSetpoint(value, displayUnit);
    return <Stepper label={label} text={text} disabled={disabled} onStep={handleStep} />;
}
