import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function EmptyRangeState({ onShowAllTime }: { onShowAllTime: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarRange}
      title={t('totals.emptyRangeTitle')}
      message={t('totals.emptyRangeMessage')}
      action={{ label: t('totals.showAllTime'), onPress: onShowAllTime }}
    />
  );
}
