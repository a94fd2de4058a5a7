import dayjs from 'dayjs';

import type { Availability, Film, SearchItem } from '@/types/api';
import type { FilmSnapshot } from '@/types/watchlist';

const FILM_MAX_AGE_DAYS = 30;
const AVAILABILITY_MAX_AGE_HOURS = 24;
const LONG_TITLE_LENGTH = 30;

export function isFilmFresh(film: Film | undefined): boolean {
  return !!film && dayjs().diff(film.fetched_at, 'day') < FILM_MAX_AGE_DAYS;
}

export function isAvailabilityFresh(availability: Availability | undefined): boolean {
  return (
    !!availability && dayjs().diff(availability.fetched_at, 'hour') < AVAILABILITY_MAX_AGE_HOURS
  );
}

export function getFilmIds(items: SearchItem[]): number[] {
  return items.map(item => item.film.film_id);
}

export function createFilmSnapshot(item: SearchItem): FilmSnapshot {
  const { film_id, title, year, director, poster_path } = item.film;
  const { why_it_fits, influences, movement, connection } = item;
  const recommendation = { why_it_fits, influences, movement, connection };
  return { film_id, title, year, director, poster_path, recommendation };
}

/** True if `title`, or one of its words, needs a smaller font to fit beside a poster. */
export function isLongTitle(title: string, maxWordLength: number): boolean {
  return (
    title.length > LONG_TITLE_LENGTH ||
    title.split(/[\s-]/).some(word => word.length > maxWordLength)
  );
}
