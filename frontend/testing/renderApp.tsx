import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { App } from '../src/App';
import { createTestDevice, type TestDevice } from './createTestDevice';

/** Launches the whole app on `device`. `path` is the link that opens it, such as `/group/<id>`. */
export function launchApp(device: TestDevice, path?: string): void {
  jest.mocked(getLinkingURL).mockReturnValue(path ? `tallygrove:/${path}` : null);
  render(<App services={device.services} />);
}

/** Launches the app on a new device, signed in as `testUser` when given. */
export async function renderApp(testUser?: TestUser, path?: string): Promise<TestDevice> {
  const device = await createTestDevice(testUser);
  launchApp(device, path);
  return device;
}

/** Waits until the control is shown and enabled, then presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await waitFor(() => screen.getByRole(role, { name, disabled: false })));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
