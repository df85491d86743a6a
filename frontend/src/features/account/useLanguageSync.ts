import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { logUnlessOffline } from '../../api/logUnlessOffline';
import { useSession } from '../../session/SessionContext';
import { useIsOnline } from '../../store/hooks';

/**
 * Sends this device's language to the server, which writes emails and notifications in it. A later
 * change by another device is ignored, or two devices would overwrite each other indefinitely.
 */
export function useLanguageSync(): void {
  const { api, engine } = useSession();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const sentLanguageRef = useRef<string | null>(
    engine.store.getState().confirmed.account.user.language,
  );

  useEffect(() => {
    if (!isOnline || language === sentLanguageRef.current) return;
    sentLanguageRef.current = language;
    api.request({ method: 'PATCH', url: '/me', data: { language } }).catch((error: unknown) => {
      sentLanguageRef.current = null;
      logUnlessOffline(error);
    });
  }, [api, isOnline, language]);
}
