import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AccountChanges = Schemas['PatchedAccountRequest'];
export type Availability = Schemas['Availability'];
export type ErrorBody = Schemas['Error'];
export type Film = Schemas['Film'];
export type FilmListing = Schemas['FilmListing'];
export type NewSearch = Schemas['NewSearchRequest'];
export type RecommendationText = Schemas['RecommendationText'];
export type Search = Schemas['Search'];
export type SearchItem = Schemas['SearchItem'];
export type Session = Schemas['Session'];
export type SignInCodeRequest = Schemas['SignInCodeRequest'];
export type Usage = Schemas['Usage'];
export type Verification = Schemas['VerificationRequest'];
export type RemoteWatchlistItem = Schemas['WatchlistItem'];
export type WatchlistPage = Schemas['WatchlistPage'];
export type WatchlistVersion = Schemas['WatchlistVersionRequest'];
