import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import type { ErrorBody } from '@/types/api';

import { buildAvailability, buildFilm, buildSearch } from './factories';
import { FakeWatchlistServer } from './FakeWatchlistServer';

export const ACCOUNT = { id: 'user-1', email: 'viewer@example.com', region: 'US' };

export function buildHttpError(code: ErrorBody['code']) {
  const message = `Message for ${code}.`;
  return new AxiosError('', '', undefined, undefined, { data: { code, message } } as AxiosResponse);
}

export function buildNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Each route is a mock that receives the JSON body or the query, then the id in the path. */
export class FakeApi {
  readonly watchlist = new FakeWatchlistServer();
  private readonly account = { ...ACCOUNT };

  readonly routes: Record<string, jest.Mock> = {
    'POST /search': jest.fn(async ({ id, prompt }) => buildSearch({ id, prompt })),
    'GET /searches': jest.fn(async () => []),
    'DELETE /searches': jest.fn(),
    'GET /usage': jest.fn(async () => ({ search_count: 0, search_limit: 10 })),
    'GET /films/:id': jest.fn(async ({ region }, id) => ({
      film: buildFilm(id),
      availability: buildAvailability(id, { region }),
    })),
    'POST /auth/code': jest.fn(),
    'POST /auth/verify': jest.fn(async () => ({ token: 'new-token', user: this.account })),
    'POST /auth/sign-out': jest.fn(),
    'GET /account': jest.fn(async () => this.account),
    'PATCH /account': jest.fn(async changes => Object.assign(this.account, changes)),
    'DELETE /account': jest.fn(),
    'GET /watchlist': jest.fn(({ since }) => this.watchlist.fetchWatchlistPage(since)),
    'PUT /watchlist/:id': jest.fn((version, id) => this.watchlist.putWatchlistItem(id, version)),
  };

  adapter: AxiosAdapter = async config => {
    const url = config.url!;
    const route = this.routes[`${config.method!.toUpperCase()} ${url.replace(/\d+$/, ':id')}`];
    const data = await route(
      config.data ? JSON.parse(config.data) : config.params,
      Number(url.split('/').at(-1)),
    );
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };

  getRequests(route: string) {
    return this.routes[route].mock.calls.map(([input]) => input);
  }
}
