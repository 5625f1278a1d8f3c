import { useController } from 'react-hook-form';
import Toggle from '../Toggle';
import FieldRow from './FieldRow';

export default function ToggleField({ name, label }) {
    const { value, onChange } = useController({ name }).field;
    return (
        <FieldRow label={label}>
            <Toggle label={label} value={value} onChange={onChange} />
        </FieldRow>
    );
}
