import type { Availability, Film, Search } from './api';

export type Settings = {
  deviceId: string;
  region: string;
  /** True while the signed-in account has not received `region`. */
  isRegionPending: boolean;
};

export type CachedFilm = {
  film: Film;
  availabilityByRegion: Record<string, Availability>;
  cachedAt: string;
};

export type RecentSearch = {
  search: Search;
  /** The films of this search and of the attempts before it, which "Try again" excludes. */
  shownFilmIds: number[];
  /** True if the server's history of the account holds it too. */
  isInAccount: boolean;
};
