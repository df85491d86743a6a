import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

/** Tomato Soup 6.50, Roast Chicken 18.90, Lemonade 3.25, tax 2.30, total 30.95. */
export function readReceiptFixture(): Promise<Buffer> {
  return readFile(path.join(__dirname, 'receipt.png'));
}

/**
 * Grants camera access and makes the picker return the receipt fixture. The test file must call
 * `jest.mock` for expo-file-system, expo-image-manipulator and expo-image-picker.
 */
export function mockPhotoModules(size = { width: 3024, height: 4032 }) {
  const picker = jest.mocked(ImagePicker);
  const pickerResult = { canceled: false, assets: [{ uri: 'file:///picked.heic', ...size }] };
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockReset().mockResolvedValue(pickerResult);
  picker.launchImageLibraryAsync.mockReset().mockResolvedValue(pickerResult);

  const resize = jest.fn();
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///resized.jpg' });
  const renderAsync = async () => ({ saveAsync, release: jest.fn() });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync, release: jest.fn() });
  jest.mocked(File).mockImplementation(() => ({
    arrayBuffer: async () => new Uint8Array(await readReceiptFixture()).buffer,
  }));
  return { picker, resize, saveAsync };
}
