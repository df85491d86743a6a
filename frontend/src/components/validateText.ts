import { isStorableText } from '@tallygrove/core/storableText';
import { i18n } from '../i18n/i18n';

/** Returns the error for a text field. The input's own `maxLength` would truncate a paste silently. */
export function validateText(text: string, maxLength: number): string | undefined {
  if (text.trim().length > maxLength)
    return i18n.t('shared.textErrors.tooLong', { limit: maxLength });
  return isStorableText(text) ? undefined : i18n.t('shared.textErrors.unstorable');
}
