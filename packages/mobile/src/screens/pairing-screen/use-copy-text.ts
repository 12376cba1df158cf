import { setStringAsync } from 'expo-clipboard';

import { useRunAction } from '../../hooks/use-action';
import { showSnackbar } from '../../stores/snackbar-store';

/** Returns a function that puts `text` on the clipboard, then shows `message`. */
export function useCopyText(): (text: string, message: string) => Promise<void> {
  const runAction = useRunAction();
  return (text, message) =>
    runAction(async () => {
      if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false.');
      showSnackbar(message);
    });
}
