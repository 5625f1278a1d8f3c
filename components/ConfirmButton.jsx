import { useIsOffline } from '../hooks/connection';
import { useConfirmedAction } from '../hooks/resource';
import { t } from '../locales';
import Button from './Button';

/** `textKey` names a locale object with `label`, `title` and `message`; the title may interpolate `name`. */
export default function ConfirmButton({ textKey, name, variant = 'destructive', icon, onConfirm }) {
    const { label, message } = t(textKey);
    const title = t(`${textKey}.title`, { name });
    const action = useConfirmedAction({ title, message, confirmLabel: label }, onConfirm);
    return (
        <Button
            variant={variant}
            icon={icon}
            label={label}
            isLoading={action.isPending}
            disabled={useIsOffline()}
            onPress={action.start}
        />
    );
}
