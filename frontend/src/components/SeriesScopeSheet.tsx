import type { SeriesScope } from '@tallygrove/core/api/expenseSchemas';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const SCOPES = ['single', 'future'] as const;
const ICONS = {
  edit: { single: Pencil, future: Repeat },
  delete: { single: Trash, future: CalendarX },
};

interface SeriesScopeSheetProps {
  action: 'edit' | 'delete';
  isOpen: boolean;
  onClose: () => void;
  onSelect: (scope: SeriesScope) => void;
}

/** Asks whether `action` on one copy also applies to the future copies of its series. */
export function SeriesScopeSheet({
  action,
  isOpen,
  onClose,
  onSelect,
}: SeriesScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`shared.seriesScope.${action}.title`)} isOpen={isOpen} onClose={onClose}>
      {SCOPES.map((scope) => (
        <ListRow
          key={scope}
          icon={ICONS[action][scope]}
          color={action === 'delete' ? 'negative' : undefined}
          title={t(`shared.seriesScope.${action}.${scope}`)}
          subtitle={t(`shared.seriesScope.${action}.${scope}Hint`)}
          onPress={() => {
            onClose();
            onSelect(scope);
          }}
        />
      ))}
    </Sheet>
  );
}
