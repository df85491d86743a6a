import { setStringAsync } from 'expo-clipboard';

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await setStringAsync(message);
  return 'copied';
}
