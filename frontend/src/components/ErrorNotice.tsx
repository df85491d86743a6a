import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';

export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  return message ? <Notice tone="negative" icon={CircleAlert} message={message} /> : null;
}
