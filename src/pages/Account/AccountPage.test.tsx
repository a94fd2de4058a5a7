import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressButton,
  submitPrompt,
  typeText,
} from '@test/app';
import { api, storeSession, storeWatchlist } from '@test/environment';
import { buildWatchlistItem } from '@test/factories';
import { ACCOUNT, buildHttpError, buildNetworkError } from '@test/FakeApi';

async function submitEmail(email = ACCOUNT.email) {
  await typeText('Email', email);
  await pressButton('Send code');
}

describe('as a guest', () => {
  beforeEach(() => launchApp('Account'));

  test('an invalid email is rejected inline', async () => {
    await submitEmail('viewer@example');

    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  test('the code is requested for the normalized email', async () => {
    await submitEmail(' Viewer@Example.com ');

    expect(api.getRequests('POST /auth/code')).toEqual([{ email: ACCOUNT.email }]);
  });

  test('the button is disabled while sending', async () => {
    api.routes['POST /auth/code'].mockReturnValue(new Promise(() => {}));

    await submitEmail();

    expect(getButton('Sending…')).toBeDisabled();
  });

  test('a failed send shows its error', async () => {
    api.routes['POST /auth/code'].mockRejectedValueOnce(buildHttpError('email_unavailable'));

    await submitEmail();

    expect(screen.getByText('Message for email_unavailable.')).toBeOnTheScreen();
  });

  test('a failed send can be retried', async () => {
    api.routes['POST /auth/code'].mockRejectedValueOnce(buildHttpError('email_unavailable'));
    await submitEmail();

    await pressButton('Send code');

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  test('a code that was just sent can still be entered', async () => {
    api.routes['POST /auth/code'].mockRejectedValue(buildHttpError('resend_too_soon'));

    await submitEmail();

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  test('clearing the history empties Recent', async () => {
    await openTab('Search');
    await submitPrompt();
    await pressButton('Back');
    await openTab('Account');

    await pressButton('Clear search history');
    await pressButton('Clear history');

    await openTab('Search');
    expect(screen.queryByText('Recent')).toBeNull();
  });

  test('About credits TMDB and JustWatch', async () => {
    await pressButton('About and credits');

    expect(
      screen.getByText(/not endorsed, certified, or otherwise approved by TMDB/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/comes from JustWatch/)).toBeOnTheScreen();
  });
});

describe('when signed in', () => {
  beforeEach(async () => {
    api.routes['GET /usage'].mockResolvedValue({ search_count: 4, search_limit: 30 });
    await storeSession();
    await launchApp('Account');
  });

  test("the profile shows the email, the sync status and today's usage", () => {
    for (const text of [ACCOUNT.email, 'Watchlist synced just now', '4 of 30']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("the region sheet changes the account's region", async () => {
    await pressButton('Streaming region, United States');

    await fireEvent(screen.getByTestId('region-picker'), 'valueChange', 'GB');
    await pressButton('Done');

    expect(api.getRequests('PATCH /account')).toEqual([{ region: 'GB' }]);
  });

  test('signing out returns to the guest state', async () => {
    await pressButton('Sign out');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });

  test('signing out clears the prompt field', async () => {
    await openTab('Search');
    await typeText('Describe the films you want', 'film noir');
    await openTab('Account');

    await pressButton('Sign out');

    await openTab('Search');
    expect(screen.getByLabelText('Describe the films you want')).toHaveDisplayValue('');
  });

  test('the back button closes a sheet', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Clear search history');

    await act(() => addEventListener.mock.lastCall![1]());
    await advanceTime();

    expect(screen.queryByText('Clear search history?')).toBeNull();
  });

  test('deletion is disabled until DELETE is typed', async () => {
    await pressButton('Delete account');

    await typeText('Type DELETE to confirm', 'DELET');

    expect(getButton('Delete account')).toBeDisabled();
  });

  test('deletion returns to the guest state', async () => {
    await pressButton('Delete account');
    await typeText('Type DELETE to confirm', 'Delete ');

    await pressButton('Delete account');

    expect(api.routes['DELETE /account']).toHaveBeenCalledTimes(1);
    expect(getButton('Send code')).toBeOnTheScreen();
  });

  test('a failed deletion shows its error in the sheet', async () => {
    api.routes['DELETE /account'].mockRejectedValue(buildNetworkError());
    await pressButton('Delete account');
    await typeText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete account');

    expect(screen.getByText(/Couldn't reach Triple Bill/)).toBeOnTheScreen();
  });
});

describe('signing out with a pending change', () => {
  beforeEach(async () => {
    api.routes['PUT /watchlist/:id'].mockRejectedValue(buildNetworkError());
    await storeSession();
    await storeWatchlist([buildWatchlistItem(1, { sync_state: 'pending' })]);
    await launchApp('Account');
  });

  test('pushes it first', async () => {
    api.routes['PUT /watchlist/:id'].mockImplementation((item, id) =>
      api.watchlist.putWatchlistItem(id, item),
    );

    await pressButton('Sign out');

    expect(api.watchlist.items).toHaveLength(1);
  });

  test('asks for confirmation if the push fails', async () => {
    await pressButton('Sign out');

    expect(screen.getByText(/You'll lose 1 watchlist change/)).toBeOnTheScreen();
  });
});
