import { useController } from 'react-hook-form';
import PickerRow from './PickerRow';

export default function PickerField({ name, label, options }) {
    const { value, onChange } = useController({ name }).field;
    return <PickerRow label={label} options={options} value={value} onChange={onChange} />;
}
