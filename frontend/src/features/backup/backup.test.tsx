import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createUser } from '../../../testing/backend';
import { press, renderApp } from '../../../testing/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// The library's own mock of the native download sends no request.
jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file, { headers }) => {
  file.write((await axios.get(url, { headers, responseType: 'text' })).data);
  return file;
});

it('shares the downloaded backup', async () => {
  const ana = await createUser({ isPro: true });
  await ana.addExpense(await ana.createGroup(), { description: 'Rent' });
  await renderApp(ana, '/account');

  await press(/Download a backup/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).json()).toMatchObject({ expenses: [{ description: 'Rent' }] });
});

it('says that a backup needs a connection while offline', async () => {
  const device = await renderApp(await createUser({ isPro: true }), '/account');
  await screen.findByText('Download a backup');

  device.setOffline(true);

  expect(await screen.findByText('You’re offline. A backup needs a connection.')).toBeOnTheScreen();
});

it.each([
  ['connection reset', /Can’t reach Tallygrove/],
  ['response has status 402', /This needs Tallygrove Pro/],
  ['response has status: 503', /That isn’t available right now/],
  ['write failed: ENOSPC', /out of storage/],
])('names the cause when the download fails with "%s"', async (message, expectedText) => {
  jest.mocked(File.downloadFileAsync).mockRejectedValueOnce(new Error(message));
  await renderApp(await createUser({ isPro: true }), '/account');

  await press(/Download a backup/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
