import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';
import { mockPhotoModules } from './testing/mockPhotoModules';

jest.mock('expo-file-system');
jest.mock('expo-image-manipulator');
jest.mock('expo-image-picker');

async function openAvatarSheet() {
  const ana = await createUser();
  const device = await renderApp(ana, '/account');
  await press('Add a profile photo');
  return { ana, device };
}

describe('the avatar', () => {
  it('is uploaded from the camera, resized to 512 pixels', async () => {
    const { resize } = mockPhotoModules({ width: 2000, height: 1500 });
    const { ana } = await openAvatarSheet();

    await press('Take a photo');
    await screen.findByLabelText('Change your profile photo');

    expect(resize).toHaveBeenCalledWith({ width: 512 });
    expect((await ana.fetchState()).account.user.avatarUrl).toMatch(/^\/images\//);
  });

  it('is not enlarged', async () => {
    const { resize } = mockPhotoModules({ width: 300, height: 300 });
    await openAvatarSheet();

    await press('Choose from your photos');
    await screen.findByLabelText('Change your profile photo');

    expect(resize).not.toHaveBeenCalled();
  });

  it('can be removed', async () => {
    mockPhotoModules();
    const { ana } = await openAvatarSheet();
    await press('Choose from your photos');

    await press('Change your profile photo');
    await press('Remove photo');
    await screen.findByLabelText('Add a profile photo');

    expect((await ana.fetchState()).account.user.avatarUrl).toBeNull();
  });

  it('cannot be changed offline', async () => {
    const { device } = await openAvatarSheet();

    device.setOffline(true);

    await screen.findByText('You’re offline. Changing a photo needs a connection.');
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  });
});

it('opens the photo library without requesting a permission', async () => {
  const { picker } = mockPhotoModules();
  picker.requestCameraPermissionsAsync.mockClear();
  await openAvatarSheet();

  await press('Choose from your photos');
  await screen.findByLabelText('Change your profile photo');

  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

describe('a denied camera permission', () => {
  const expectedMessage = /isn’t allowed to use the camera/;

  async function denyPermission() {
    const { picker } = mockPhotoModules();
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openAvatarSheet();
    jest.mocked(AppState.addEventListener).mockClear();
    await press('Take a photo');
    return picker;
  }

  it('is explained, and no picker opens', async () => {
    const picker = await denyPermission();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('offers Settings', async () => {
    const openSettings = jest.mocked(Linking.openSettings).mockClear();
    await denyPermission();

    await press('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('is checked again on foreground', async () => {
    const picker = await denyPermission();
    await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    const explanation = screen.getByText(expectedMessage);

    picker.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
    await act(async () => emitAppState('active'));

    expect(explanation).not.toBeOnTheScreen();
  });
});

describe('the cover', () => {
  it('is saved with a new group', async () => {
    mockPhotoModules();
    const ana = await createUser();
    await renderApp(ana, '/new-group');

    await fillField('Group name', 'Flat');
    await press('Add a cover photo');
    await press('Choose from your photos');
    await screen.findByText('Change cover photo');
    await press('Create group');

    await waitFor(async () => {
      const [{ group }] = (await ana.fetchState()).groups.values();
      expect(group.coverUrl).toMatch(/^\/images\//);
    });
  });
});
