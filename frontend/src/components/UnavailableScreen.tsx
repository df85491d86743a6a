import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { FirstSyncState } from './FirstSyncState';

/** Shown in place of a screen whose group, friend or expense is not in the store. */
export function UnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGroups = (): void => navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
  return (
    <Screen>
      <FirstSyncState>
        <EmptyState
          icon={SearchX}
          title={t('shared.unavailable.title')}
          message={t('shared.unavailable.message')}
          action={{ label: t('shared.unavailable.action'), onPress: openGroups }}
        />
      </FirstSyncState>
    </Screen>
  );
}
