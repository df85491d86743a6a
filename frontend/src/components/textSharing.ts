import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../i18n/i18n';
import { shareText } from '../platform/shareText';
import { showToast } from '../ui/toast';
import { showErrorToast } from './useAsyncAction';

function showCopiedToast(): void {
  showToast(i18n.t('shared.copied'));
}

export function copyWithToast(text: string): void {
  setStringAsync(text).then(showCopiedToast, showErrorToast);
}

export function shareWithToast(text: string): void {
  shareText(text).then((result) => result === 'copied' && showCopiedToast(), showErrorToast);
}
