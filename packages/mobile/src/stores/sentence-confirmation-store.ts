import type { SongDetails } from '@regnal/core';
import { create } from 'zustand';

/** The confirmation is visible while `song` is set. It keeps that song if playback moves on. */
export const useSentenceConfirmationStore = create<{ song: SongDetails | null }>(() => ({
  song: null,
}));

export function openSentenceConfirmation(song: SongDetails): void {
  useSentenceConfirmationStore.setState({ song });
}

export function closeSentenceConfirmation(): void {
  useSentenceConfirmationStore.setState({ song: null });
}
