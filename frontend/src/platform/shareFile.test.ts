import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { CSV_FILE_TYPE } from './fileTypes';
import { deleteSharedFiles, shareGeneratedFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareChunks(chunks) {
  await shareGeneratedFile({ name: 'Flat.csv', type: CSV_FILE_TYPE, chunks });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('replaces an earlier file of the same name', async () => {
  await shareChunks(['first ', 'export']);
  const file = await shareChunks(['second ', 'export']);
  expect(await file.text()).toBe('second export');
});

it('deletes the shared files', async () => {
  const file = await shareChunks(['export']);
  await deleteSharedFiles();
  expect(file.exists).toBe(false);
});
