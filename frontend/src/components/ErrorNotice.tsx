import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';
import { useVoiceOverAnnouncement } from '../ui/useVoiceOverAnnouncement';

export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  useVoiceOverAnnouncement(message);
  return message ? <Notice tone="negative" icon={CircleAlert} message={message} /> : null;
}
