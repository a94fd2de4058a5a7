import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import type { Film } from '@/types/api';

dayjs.extend(relativeTime);

const MIN_VOTE_COUNT = 50;
const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the rating to one decimal, or null if it has too few votes to be meaningful. */
export function formatRating(film: Film): string | null {
  return film.vote_count < MIN_VOTE_COUNT ? null : film.rating.toFixed(1);
}

export function formatYearAndRuntime(year: number, runtimeMinutes?: number | null): string {
  if (!runtimeMinutes) return String(year);
  const hours = Math.floor(runtimeMinutes / 60);
  const minutes = runtimeMinutes % 60;
  const parts = [hours && `${hours}h`, minutes && `${minutes}m`];
  return `${year} · ${parts.filter(Boolean).join(' ')}`;
}

/** A `timestamp` in the future, which a slow device clock causes, reads as "just now". */
export function formatAge(timestamp: string): string {
  return dayjs().diff(timestamp, 'minute') < 1 ? 'just now' : dayjs(timestamp).fromNow();
}

export function formatDay(timestamp: string): string {
  const date = dayjs(timestamp);
  const today = dayjs().startOf('day');
  if (!date.isBefore(today)) return 'Today';
  if (date.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'MMMM D' : 'MMMM D, YYYY');
}

/** Adds midnight UTC as a local time to `message`, unless the device's time zone is UTC. */
export function appendLocalResetTime(message: string): string {
  const resetTime = dayjs(new Date().setUTCHours(24, 0, 0, 0));
  return resetTime.utcOffset() === 0
    ? message
    : `${message} That's ${resetTime.format('h:mm A')} for you.`;
}
