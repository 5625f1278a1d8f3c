import { confirmDiscard } from '../../hooks/unsavedChanges';
import Dialog from '../Dialog';

/** A dialog that asks before closing over unsaved edits. */
export default function FormDialog({ onClose, ...props }) {
    return <Dialog onClose={() => confirmDiscard(onClose)} {...props} />;
}
