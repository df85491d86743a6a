import { Share } from 'react-native';

/** Opens the share sheet. The web's version copies the text, and the caller says so. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
