import type { SongDetails } from '@regnal/core';

import { i18n } from '.';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const numberFormat = new Intl.NumberFormat(i18n.language);
const percentFormat = new Intl.NumberFormat(i18n.language, { style: 'percent' });
const dayFormat = new Intl.DateTimeFormat(i18n.language, { month: 'short', day: 'numeric' });
const dayWithYearFormat = new Intl.DateTimeFormat(i18n.language, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a `percent` from 0 to 100, or a dash for null. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : percentFormat.format(percent / 100);
}

/** Formats `time` as "Today", "Yesterday" or a date, with the year if it is not that of `now`. */
export function formatDate(time: string | number, now: number): string {
  const date = new Date(time);
  const today = new Date(now);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);

  if (date.toDateString() === today.toDateString()) return i18n.t('time.today');
  if (date.toDateString() === yesterday.toDateString()) return i18n.t('time.yesterday');
  return (date.getFullYear() === today.getFullYear() ? dayFormat : dayWithYearFormat).format(date);
}

/** Formats the time since `time` in lower case, such as "just now" or "4 min ago". */
export function formatRelativeTime(time: string | number, now: number): string {
  const elapsedMs = now - new Date(time).getTime();

  if (elapsedMs < MINUTE_MS) return i18n.t('time.justNow');
  if (elapsedMs < HOUR_MS) {
    return i18n.t('time.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (elapsedMs < DAY_MS) {
    return i18n.t('time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  }
  return i18n.t('time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
}

export function formatTitle({ title }: Pick<SongDetails, 'title'>): string {
  return title.trim() === '' ? i18n.t('song.untitled') : title;
}

export function formatArtist({ artist }: Pick<SongDetails, 'artist'>): string {
  return artist.trim() === '' ? i18n.t('song.unknownArtist') : artist;
}

export function formatArtistAndAlbum(song: Pick<SongDetails, 'artist' | 'album'>): string {
  return song.album.trim() === '' ? formatArtist(song) : `${formatArtist(song)} · ${song.album}`;
}
