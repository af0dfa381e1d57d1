import { useServices } from '../services/useServices';
import { showError } from './errorStore';
import { showSuccess } from './snackbarStore';

export const CLIPBOARD_TIMEOUT_SECONDS = 60;

/** Returns a function that copies `text` to the expiring clipboard and names `label` in the snackbar. */
export function useCopyText(): (text: string, label: string) => void {
    const { clipboard } = useServices();

    return (text, label) =>
        void clipboard.copyText(text, CLIPBOARD_TIMEOUT_SECONDS * 1000).then(
            () => showSuccess(`${label} copied. Clears in ${CLIPBOARD_TIMEOUT_SECONDS} seconds.`),
            (error) => showError(error, 'Couldn’t copy')
        );
}
