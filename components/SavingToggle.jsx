import { useIsOffline } from '../hooks/connection';
import { useAction } from '../hooks/resource';
import Toggle from './Toggle';

/** Shows the new value while `onSave(value)` is pending, and reverts with a toast if it fails. */
export default function SavingToggle({ label, value, onSave }) {
    const { mutate, isPending, variables: pendingValue } = useAction(onSave);
    return (
        <Toggle
            label={label}
            value={isPending ? pendingValue : value}
            isBusy={isPending}
            disabled={useIsOffline()}
            onChange={mutate}
        />
    );
}
