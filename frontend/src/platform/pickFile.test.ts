import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

it('copies the file to the cache only on iOS', async () => {
  await pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    copyToCacheDirectory: Platform.select({ ios: true, android: false }),
  });
});
