import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { createUser } from '../../testing/backend';
import { fillField, press, renderApp } from '../../testing/renderApp';

const PASSWORD = 'correct horse';
const CURRENCY_SEARCH_LABEL = 'Search by name, code or sign';

/** Returns the live set of the listeners that are subscribed to `emitter`, oldest first. */
function trackListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const linkListeners = trackListeners(Linking);
const backListeners = trackListeners(BackHandler);

async function openLink(url) {
  await act(async () => [...linkListeners].forEach((listener) => listener({ url })));
}

async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

async function signIn({ user }) {
  await press('Use a password instead');
  await fillField('Email', user.email);
  await fillField('Password', PASSWORD);
  await press('Sign in');
}

describe('a link', () => {
  it("opens from the server's origin while the app is running", async () => {
    const { services } = await renderApp(await createUser());
    await screen.findByText('No groups yet — create one');

    await openLink(`${services.apiUrl}/join/ABCD2345`);

    expect(await screen.findByDisplayValue(/^ABCD.2345$/)).toBeOnTheScreen();
  });

  it('that arrives during sign-in replaces the launch link', async () => {
    const ana = await createUser({ password: PASSWORD });
    await renderApp(undefined, '/join/ABCD2345');
    await screen.findByLabelText('Email');

    await openLink('tallygrove://join/WXYZ6789');
    await signIn(ana);

    expect(await screen.findByDisplayValue(/^WXYZ.6789$/)).toBeOnTheScreen();
  });

  it('does not open again for the next account', async () => {
    const ben = await createUser({ password: PASSWORD });
    await renderApp(await createUser(), '/account');
    await press('Sign out');
    await press('Yes, sign out');

    await signIn(ben);

    expect(await screen.findByText('No groups yet — create one')).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  async function openCurrencySheet() {
    await renderApp(await createUser(), '/new-group');
    await press(/currency/i);
    return screen.findByLabelText(CURRENCY_SEARCH_LABEL);
  }

  it('closes when a link opens another screen', async () => {
    const searchField = await openCurrencySheet();

    await openLink('tallygrove://account/support');

    expect(searchField).not.toBeOnTheScreen();
  });

  it('closes on hardware Back and leaves its screen open', async () => {
    const searchField = await openCurrencySheet();

    await pressHardwareBack();

    expect(searchField).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toBeOnTheScreen();
  });

  it('hides its screen from screen readers', async () => {
    await openCurrencySheet();

    const nameField = screen.getByLabelText('Group name', { includeHiddenElements: true });

    expect(isHiddenFromAccessibility(nameField)).toBe(true);
  });

  it('opens again after it was closed', async () => {
    await openCurrencySheet();
    await press('Close');

    await press(/currency/i);

    expect(await screen.findByLabelText(CURRENCY_SEARCH_LABEL)).toBeOnTheScreen();
  });
});
