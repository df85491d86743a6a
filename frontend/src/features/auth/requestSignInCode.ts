import type { ApiClient } from '../../api/createApiClient';
import { getCurrentLanguage } from '../../i18n/i18n';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.request({
    method: 'POST',
    url: '/auth/code',
    data: { email, language: getCurrentLanguage() },
  });
}
