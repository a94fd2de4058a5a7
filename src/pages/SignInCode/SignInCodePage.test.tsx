import { screen } from '@testing-library/react-native';

import { advanceTime, getButton, launchApp, pressButton, typeText } from '@test/app';
import { api } from '@test/environment';
import { ACCOUNT, buildHttpError } from '@test/FakeApi';

const FIELD_LABEL = '6-digit code';

beforeEach(async () => {
  await launchApp('Account');
  await typeText('Email', ACCOUNT.email);
  await pressButton('Send code');
});

test('an incomplete code cannot be submitted', async () => {
  await typeText(FIELD_LABEL, '481');

  expect(getButton('Sign in')).toBeDisabled();
});

test('a pasted code signs in at once', async () => {
  await typeText(FIELD_LABEL, '481 203');

  expect(api.getRequests('POST /auth/verify')).toEqual([
    { email: ACCOUNT.email, code: '481203', region: 'US' },
  ]);
  expect(getButton('Sign out')).toBeOnTheScreen();
});

test.each(['wrong_code', 'code_expired', 'code_locked'] as const)(
  '%s shows its message',
  async code => {
    api.routes['POST /auth/verify'].mockRejectedValue(buildHttpError(code));

    await typeText(FIELD_LABEL, '481203');

    expect(screen.getByText(`Message for ${code}.`)).toBeOnTheScreen();
  },
);

test('an expired code offers only a new code', async () => {
  api.routes['POST /auth/verify'].mockRejectedValue(buildHttpError('code_expired'));

  await typeText(FIELD_LABEL, '481203');

  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test('a wrong code is cleared for the next attempt', async () => {
  api.routes['POST /auth/verify'].mockRejectedValue(buildHttpError('wrong_code'));

  await typeText(FIELD_LABEL, '481203');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

test('Resend is disabled during the countdown', async () => {
  await advanceTime(18_000);

  expect(getButton('Resend in 0:42')).toBeDisabled();
});

test('the countdown includes the time that the app was suspended', async () => {
  jest.setSystemTime(Date.now() + 60_000);

  await advanceTime(250);

  expect(getButton('Resend code')).toBeEnabled();
});

test('resending requests a code and restarts the countdown', async () => {
  await advanceTime(60_000);

  await pressButton('Resend code');

  expect(api.routes['POST /auth/code']).toHaveBeenCalledTimes(2);
  expect(getButton('Resend in 1:00')).toBeDisabled();
});
