import type {
  Account,
  AccountChanges,
  FilmListing,
  NewSearch,
  RemoteWatchlistItem,
  Search,
  Session,
  SignInCodeRequest,
  Usage,
  Verification,
  WatchlistPage,
  WatchlistVersion,
} from '@/types/api';

import { getApiConfiguration, sendRequest } from './client';

/** The server's deadline of 55 s, plus time for the transfer. */
const SEARCH_TIMEOUT_MS = 65_000;

export type ImageSize = 'w185' | 'w342' | 'w780';

export function getImageUrl(size: ImageSize, path: string): string {
  return `${getApiConfiguration().baseUrl}/images/${size}${path}`;
}

export function createSearch(data: NewSearch): Promise<Search> {
  return sendRequest({ method: 'POST', url: '/search', data, timeout: SEARCH_TIMEOUT_MS });
}

export function fetchSearches(): Promise<Search[]> {
  return sendRequest({ url: '/searches', params: { latest_per_prompt: true } });
}

export function deleteSearches(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/searches' });
}

export function fetchUsage(): Promise<Usage> {
  return sendRequest({ url: '/usage' });
}

export function fetchFilm(filmId: number, region: string): Promise<FilmListing> {
  return sendRequest({ url: `/films/${filmId}`, params: { region } });
}

export function requestCode(data: SignInCodeRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/auth/code', data });
}

export function verifyCode(data: Verification): Promise<Session> {
  return sendRequest({ method: 'POST', url: '/auth/verify', data });
}

export function revokeToken(): Promise<void> {
  return sendRequest({ method: 'POST', url: '/auth/sign-out' });
}

export function fetchAccount(): Promise<Account> {
  return sendRequest({ url: '/account' });
}

export function updateAccount(data: AccountChanges): Promise<Account> {
  return sendRequest({ method: 'PATCH', url: '/account', data });
}

export function deleteAccount(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/account' });
}

export function fetchWatchlistPage(since: number): Promise<WatchlistPage> {
  return sendRequest({ url: '/watchlist', params: { since } });
}

export function putWatchlistItem(
  filmId: number,
  data: WatchlistVersion,
): Promise<RemoteWatchlistItem> {
  return sendRequest({ method: 'PUT', url: `/watchlist/${filmId}`, data });
}
