import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { control, createUser } from '../../../testing/backend';
import { launchApp, press, renderApp } from '../../../testing/renderApp';
import { deviceNotifications } from '../../platform/deviceNotifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const REQUESTABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const GRANTED = { granted: true, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
  Notifications.getPermissionsAsync.mockResolvedValue(REQUESTABLE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

async function createUserWithGroup() {
  const ana = await createUser();
  return { ana, group: await ana.createGroup({ name: 'Flat' }) };
}

function buildTapResponse(data) {
  return { notification: { request: { identifier: 'notification-1', content: { data } } } };
}

function emitTap(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function waitForDeviceTokens({ user }, expectedTokens) {
  return waitFor(async () =>
    expect(await control.listDeviceTokens(user.id)).toMatchObject(expectedTokens),
  );
}

describe('permission', () => {
  it('is offered only after the first group', async () => {
    const ana = await createUser();
    await renderApp(ana, '/feed');
    await screen.findByText('No activity yet');
    expect(screen.queryByText('Notify me')).not.toBeOnTheScreen();

    await ana.createGroup();

    expect(await screen.findByText('Notify me')).toBeOnTheScreen();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('offers Settings after a denial, and the feed still works', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(BLOCKED);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp((await createUserWithGroup()).ana, '/feed');

    await press('Notify me');
    await press('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(await screen.findByText('You created the group')).toBeOnTheScreen();
  });

  it('is not offered again after "Not now" and a restart', async () => {
    const device = await renderApp((await createUserWithGroup()).ana, '/feed');
    await press('Not now');
    screen.unmount();

    launchApp(device, '/feed');

    await screen.findByText('You created the group');
    expect(screen.queryByText('Notify me')).not.toBeOnTheScreen();
  });

  it('is unsupported in Expo Go on Android only', async () => {
    isRunningInExpoGo.mockReturnValue(true);

    expect(await deviceNotifications.getPermission()).toBe(
      Platform.select({ ios: 'requestable', android: 'unsupported' }),
    );
  });

  it('creates a channel on Android only', async () => {
    await deviceNotifications.requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [['activity', { name: 'Group activity', importance: 5 }]],
      }),
    );
  });
});

describe('device token', () => {
  it('is registered once the user grants permission', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    const { ana } = await createUserWithGroup();
    await renderApp(ana, '/feed');

    await press('Notify me');

    await waitForDeviceTokens(ana, [{ token: 'device-token', platform: Platform.OS }]);
  });

  it('is registered on foreground after the user grants permission in Settings', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(BLOCKED);
    const ana = await createUser();
    await renderApp(ana, '/account/notifications');
    await screen.findByText('Notifications are off');

    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');

    await waitForDeviceTokens(ana, [{ token: 'device-token' }]);
  });

  it('is replaced when the system issues a new one', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    const ana = await createUser();
    await renderApp(ana);
    await waitForDeviceTokens(ana, [{ token: 'device-token' }]);

    Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'rotated-token' });

    await waitForDeviceTokens(ana, [{ token: 'rotated-token' }]);
  });

  it('is removed at sign-out', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    const ana = await createUser();
    await renderApp(ana, '/account');
    await waitForDeviceTokens(ana, [{ token: 'device-token' }]);

    await press('Sign out');
    await press('Yes, sign out');

    await waitForDeviceTokens(ana, []);
  });
});

describe('a tap', () => {
  async function createExpenseTap() {
    const { ana, group } = await createUserWithGroup();
    const expenseId = await ana.addExpense(group, { notes: 'Table by the window' });
    return { ana, response: buildTapResponse({ path: `/expense/${expenseId}` }) };
  }

  it('opens its item in the running app', async () => {
    const { ana, response } = await createExpenseTap();
    await renderApp(ana);
    await screen.findByText('Flat');

    emitTap(response);

    expect(await screen.findByText('Table by the window')).toBeOnTheScreen();
  });

  it('opens its item on a cold start', async () => {
    const { ana, response } = await createExpenseTap();
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    await renderApp(ana);

    expect(await screen.findByText('Table by the window')).toBeOnTheScreen();
  });

  it('is reported once, also when it arrives twice and the app subscribes again', () => {
    const response = buildTapResponse({ path: '/feed' });
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    deviceNotifications.subscribeToTaps(listener);
    emitTap(response);
    deviceNotifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/feed']]);
  });

  it('is ignored without a path', () => {
    const listener = jest.fn();
    deviceNotifications.subscribeToTaps(listener);

    emitTap(buildTapResponse({}));

    expect(listener).not.toHaveBeenCalled();
  });
});

it('saves two toggles that are changed in quick succession', async () => {
  const ana = await createUser();
  await renderApp(ana, '/account/notifications');

  fireEvent(await screen.findByLabelText('Comments'), 'valueChange', false);
  await waitFor(() =>
    expect(screen.getByLabelText('Comments')).toHaveProp(
      Platform.select({ ios: 'value', android: 'on' }),
      false,
    ),
  );
  fireEvent(screen.getByLabelText('Payments'), 'valueChange', false);

  await waitFor(async () =>
    expect((await ana.fetchState()).account.user.notificationSettings).toEqual({
      expenses: true,
      payments: false,
      comments: false,
      groups: true,
    }),
  );
});
