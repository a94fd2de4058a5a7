import { test } from '../support/fixtures';
import { captureState, stallRequests, stubError } from '../support/screenshots';
import { createEmail, readSignInCode, runSearches } from '../support/server';

test('guest and email form', async ({ device }) => {
  await device.openTab('Account');
  await captureState(device, 'account-guest', 'Your watchlist, on every device');
  await device.requestCode('viewer@example');
  await captureState(device, 'account-invalid-email', 'Enter a valid email address.');
  const message = "We couldn't send the email. Try again.";
  await stubError(device, '/auth/code', 503, { code: 'email_unavailable', message });
  await device.requestCode('viewer@example.com');
  await captureState(device, 'account-send-failed', message);
  await stallRequests(device, '/auth/code');
  await device.tapButton('Send code');
  await captureState(device, 'account-sending', 'Sending…');
});

test('entered, wrong and locked code', async ({ device }) => {
  const email = createEmail();
  await device.requestCode(email);
  await device.enterCode('481');
  await captureState(device, 'code-entry', /Resend in/);
  const wrongCode = (await readSignInCode(email)) === '481203' ? '481204' : '481203';
  await device.enterCode(wrongCode);
  await captureState(device, 'code-wrong', /That code isn't right/);
  for (let attempt = 2; attempt <= 6; attempt++) {
    await device.enterCode(wrongCode);
    await device.getText(/isn't right|Too many/).waitFor();
  }
  await captureState(device, 'code-locked', /Too many wrong attempts/);
});

test('expired code', async ({ device }) => {
  const message = 'That code has expired. Request a new one.';
  await stubError(device, '/auth/verify', 400, { code: 'code_expired', message });
  await device.requestCode(createEmail());
  await device.enterCode('481203');
  await device.page.clock.setSystemTime(Date.now() + 600_000);
  await device.getButton('Resend code').waitFor();
  await captureState(device, 'code-expired', message);
});

test('signed in, with its sheets', async ({ device }) => {
  await device.seedWatchlist(['Tokyo Story', 'Solaris', 'Stalker']);
  await device.signIn('viewer@example.com');
  await runSearches(4, await device.readCredentials());
  await device.page.reload();
  await device.openTab('Account');
  await captureState(device, 'account-signed-in', '4 of 30');
  await device.tapButton(/^Streaming region/);
  await captureState(device, 'account-region', 'Done');
  await device.tapButton('Done');
  await device.tapButton('Clear search history');
  await captureState(device, 'account-clear-history', 'Clear search history?');
  await device.tapButton('Keep history');
  await device.tapButton('Delete account');
  await device.page.getByRole('textbox').fill('DELETE');
  await captureState(device, 'account-delete', 'Delete your account?');
});

test('about', async ({ device }) => {
  await device.openTab('Account');
  await device.tapButton('About and credits');
  await captureState(device, 'about', /comes from JustWatch/);
});
