import Chip from '../Chip';
import Grid from '../Grid';

/** Selects any number of `options`, a list of `{ value, label }`. */
export default function ChipGroup({ label, options, values, columnCount, onChange }) {
    function toggleValue(value) {
        onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
    }

    return (
        <Grid role="group" aria-label={label} columnCount={columnCount}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role="checkbox"
                    label={option.label}
                    isSelected={values.includes(option.value)}
                    onPress={() => toggleValue(option.value)}
                />
            ))}
        </Grid>
    );
}
