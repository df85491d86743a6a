import { once } from 'node:events';
import { createServer } from 'node:net';
import { readSignInCode } from '@tallygrove/dev/testing/testControl';
import { generateTestEmail } from '@tallygrove/dev/testing/testUser';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { control, createUser } from '../../../testing/backend';
import { createTestDevice } from '../../../testing/createTestDevice';
import { fillField, launchApp, press, renderApp } from '../../../testing/renderApp';

async function requestCode(email) {
  await fillField('Email', email);
  await press('Email me a code');
  await screen.findByText('Check your email');
  return readSignInCode(control, email);
}

it('takes a new user from an email code through profile setup to Groups', async () => {
  await renderApp();

  await fillField('Six-digit code', await requestCode(generateTestEmail()));
  await fillField('Your name', 'Ana');
  await press('Continue');

  expect(await screen.findByText('No groups yet — create one')).toBeOnTheScreen();
});

it('saves the currency chosen in profile setup', async () => {
  const newUser = await createUser({ name: '' });
  await renderApp(newUser);

  await fillField('Your name', 'Ana');
  await press(/^Default currency/);
  await fillField('Search by name, code or sign', 'yen');
  await press('JPY, Japanese Yen', 'radio');
  await press('Continue');
  await screen.findByText('No groups yet — create one');

  expect((await newUser.fetchState()).account.user.defaultCurrency).toBe('JPY');
});

it('mentions the invitation when an invite link opens the app', async () => {
  await renderApp(undefined, '/join/ABCD2345');

  expect(await screen.findByRole('heading', { name: 'You’re invited' })).toBeOnTheScreen();
});

it('shows an example for an incomplete email address', async () => {
  await renderApp();

  await fillField('Email', 'ana@');
  await press('Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/like you@example\.com/);
});

it('keeps the code input visible to screen readers', async () => {
  await renderApp();

  await requestCode(generateTestEmail());

  expect(screen.getByLabelText('Six-digit code')).toBeVisible();
});

it('shows an error for a wrong code', async () => {
  await renderApp();
  const code = await requestCode(generateTestEmail());

  await fillField('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('signs in with a password', async () => {
  const ana = await createUser({ password: 'correct horse' });
  await ana.createGroup({ name: 'Lisbon' });
  await renderApp();

  await press('Use a password instead');
  await fillField('Email', ana.user.email);
  await fillField('Password', 'correct horse');
  await press('Sign in');

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

it('hides the password error after switching to an email code', async () => {
  await renderApp();
  await press('Use a password instead');
  await fillField('Email', generateTestEmail());
  await fillField('Password', 'wrong password');
  await press('Sign in');
  await screen.findByText('That password isn’t right for this email.');

  await press('Forgot it? Use an email code');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('stays on sign-in with the typed email when the server is unreachable', async () => {
  const device = await renderApp();
  device.setOffline(true);

  await fillField('Email', 'ana@example.com');
  await press('Email me a code');

  expect(await screen.findByText(/Can’t reach Tallygrove/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

it('shows a retry message when the server does not answer within 15 seconds', async () => {
  const unresponsiveServer = createServer((socket) => socket.unref());
  await once(unresponsiveServer.listen(0, '127.0.0.1').unref(), 'listening');
  const apiUrl = `http://127.0.0.1:${unresponsiveServer.address().port}`;
  const sendRequest = axios.getAdapter('http');
  const sendWithShortTimeout = jest.fn((config) => sendRequest({ ...config, timeout: 10 }));
  const replacedAdapter = jest.replaceProperty(axios.defaults, 'adapter', sendWithShortTimeout);
  launchApp(await createTestDevice(undefined, { apiUrl }));
  await fillField('Email', 'ana@example.com');
  replacedAdapter.restore();

  await press('Email me a code');

  expect(
    await screen.findByText('That took too long. Check your connection and try again.'),
  ).toBeOnTheScreen();
  expect(sendWithShortTimeout).toHaveBeenCalledWith(
    expect.objectContaining({ url: '/auth/code', timeout: 15_000 }),
  );
});

it('opens with the stored groups when launched offline', async () => {
  const ana = await createUser();
  await ana.createGroup({ name: 'Lisbon' });
  const device = await renderApp(ana);
  await screen.findByText('Lisbon');
  screen.unmount();

  device.setOffline(true);
  launchApp(device);

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});
