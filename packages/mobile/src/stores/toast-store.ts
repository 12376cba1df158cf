import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

/** Replaces the visible toast. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
