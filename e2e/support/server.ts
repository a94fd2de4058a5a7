// Direct requests to the API and to the fakes' control routes, for arranging a test.

import { randomInt, randomUUID } from 'node:crypto';

import { API_URL, FAKES_URL } from './addresses';

export const FAMILY_PROMPT = 'slow, quiet Japanese family drama';

/** TMDB ids of films in the sample catalog. */
export const FILM_IDS = {
  'Tokyo Story': 18148,
  'In the Mood for Love': 843,
  'Paris, Texas': 655,
  'Chungking Express': 11104,
  Solaris: 593,
  Stalker: 1398,
  'Still Walking': 25050,
  'Fallen Angels': 11220,
};

export type FilmTitle = keyof typeof FILM_IDS;

export async function sendJson(method: string, url: string, body?: object, headers = {}) {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    headers: { 'Content-Type': 'application/json', ...headers },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** Applies `settings` only to `prompt`, so that parallel tests do not affect each other. */
export async function configureModel(prompt: string, settings: object) {
  await sendJson('PUT', `${FAKES_URL}/control/model`, { prompt_contains: prompt, ...settings });
}

export async function readSignInCode(email: string): Promise<string> {
  return (await sendJson('GET', `${FAKES_URL}/control/codes/${email}`)).code;
}

export function createEmail() {
  return `viewer.${randomUUID().slice(0, 6)}@example.com`;
}

/** Returns an address of the documentation range, so that devices share no per-address limit. */
export function createClientAddress() {
  return `2001:db8:${randomInt(0xffff).toString(16)}::1`;
}

export async function runSearches(count: number, headers: object) {
  const body = { prompt: 'a comedy', region: 'US' };
  await Promise.all(
    Array.from({ length: count }, () => sendJson('POST', `${API_URL}/search`, body, headers)),
  );
}

export async function buildWatchlistItem(filmId: number, ageMinutes = 0) {
  const { film } = await sendJson('GET', `${API_URL}/films/${filmId}?region=US`);
  const { film_id, title, year, director, poster_path } = film;
  const timestamp = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  return {
    film_id,
    title,
    year,
    director,
    poster_path,
    recommendation: null,
    status: 'to_watch',
    added_at: timestamp,
    updated_at: timestamp,
    deleted: false,
  };
}
