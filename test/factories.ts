import type { Availability, Film, Search, SearchItem } from '@/types/api';
import type { WatchlistItem } from '@/types/watchlist';
import { createFilmSnapshot } from '@/utils/films';

const TITLES = ['Tokyo Story', 'Late Spring', 'Early Summer'];

export const PROMPT = 'quiet family drama';

export function buildFilm(filmId: number, overrides: Partial<Film> = {}): Film {
  return {
    film_id: filmId,
    title: TITLES[filmId - 1] ?? `Film ${filmId}`,
    original_title: '東京物語',
    year: 1953,
    director: 'Yasujirō Ozu',
    runtime_min: 137,
    poster_path: `/poster${filmId}.jpg`,
    backdrop_path: `/backdrop${filmId}.jpg`,
    rating: 8.16,
    vote_count: 1204,
    fetched_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAvailability(
  filmId: number,
  overrides: Partial<Availability> = {},
): Availability {
  return {
    film_id: filmId,
    region: 'US',
    stream: ['Kanopy'],
    rent: ['Apple TV'],
    buy: ['Amazon Video'],
    watch_url: 'https://example.com/watch',
    fetched_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildSearchItem(filmId: number, overrides: Partial<SearchItem> = {}): SearchItem {
  return {
    rank: 1,
    film: buildFilm(filmId),
    availability: buildAvailability(filmId),
    why_it_fits: `Reason ${filmId}.`,
    influences: ['Ernst Lubitsch'],
    movement: 'Shōshimin-eiga',
    connection: 'A model for later family dramas.',
    ...overrides,
  };
}

export function buildSearch(overrides: Partial<Search> = {}): Search {
  return {
    id: `search-${overrides.prompt ?? PROMPT}`,
    prompt: PROMPT,
    region: 'US',
    created_at: new Date().toISOString(),
    items: [1, 2, 3].map(filmId => buildSearchItem(filmId)),
    ...overrides,
  };
}

export function buildSnapshot(filmId: number) {
  return createFilmSnapshot(buildSearchItem(filmId));
}

/** A lower `filmId` was added later, so lists appear in the order of their ids. */
export function buildWatchlistItem(
  filmId: number,
  overrides: Partial<WatchlistItem> = {},
): WatchlistItem {
  const timestamp = new Date(Date.UTC(2020, 0, 1) - filmId * 1000).toISOString();
  return {
    ...buildSnapshot(filmId),
    status: 'to_watch',
    added_at: timestamp,
    updated_at: timestamp,
    deleted: false,
    sync_state: 'local',
    ...overrides,
  };
}
