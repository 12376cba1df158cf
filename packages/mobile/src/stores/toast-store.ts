import { create } from 'zustand';

interface Toast {
  id: number;
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

/** Replaces the visible toast. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { id: nextToastId++, message } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
