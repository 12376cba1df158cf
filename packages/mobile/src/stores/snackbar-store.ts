import { create } from 'zustand';

interface SnackbarMessage {
  id: number;
  message: string;
  maxLineCount: number;
}

interface SnackbarState {
  snackbar: SnackbarMessage | null;
  /** The total height of the controls at the bottom of the screen. A snackbar appears above them. */
  bottomInset: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ snackbar: null, bottomInset: 0 }));

let nextSnackbarId = 0;

/** Replaces the visible snackbar. */
export function showSnackbar(message: string, { maxLineCount = 3 } = {}): void {
  useSnackbarStore.setState({ snackbar: { id: nextSnackbarId++, message, maxLineCount } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}

/** Adds `height` to `bottomInset`, until the returned function is called. */
export function addSnackbarInset(height: number): () => void {
  useSnackbarStore.setState((state) => ({ bottomInset: state.bottomInset + height }));
  return () => useSnackbarStore.setState((state) => ({ bottomInset: state.bottomInset - height }));
}
