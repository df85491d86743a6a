import { screen } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { launchApp, press, renderApp } from '../../../testing/renderApp';

/** Makes a cached expense valid JSON that the balance calculation cannot read. */
async function corruptCachedExpense({ keyValueStore }) {
  const chunkKey = (await keyValueStore.listKeys('account/')).find((key) => key.endsWith('/0'));
  await keyValueStore.writeMany([[chunkKey, '{"expenses":[{"deletedAt":null}],"comments":[]}']]);
}

it('recovers from a rendering error by downloading the data again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const ana = await createUser();
  await ana.addExpense(await ana.createGroup({ name: 'Lisbon' }));
  const device = await renderApp(ana);
  await screen.findByText('Lisbon');
  screen.unmount();
  await corruptCachedExpense(device.services);
  launchApp(device);

  await press('Download my data again');

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});
