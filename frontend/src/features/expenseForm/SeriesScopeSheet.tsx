import type { SeriesScope } from '@tallygrove/core/api/expenseSchemas';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

const SCOPE_OPTIONS = [
  { scope: 'single', icon: Pencil },
  { scope: 'future', icon: Repeat },
] as const;

interface SeriesScopeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (scope: SeriesScope) => void;
}

/** Asks whether an edit of one copy also applies to the future copies of its series. */
export function SeriesScopeSheet({ isOpen, onClose, onSelect }: SeriesScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('expenseForm.repeat.scopeTitle')} isOpen={isOpen} onClose={onClose}>
      {SCOPE_OPTIONS.map(({ scope, icon }) => (
        <ListRow
          key={scope}
          icon={icon}
          title={t(`expenseForm.repeat.${scope}`)}
          subtitle={t(`expenseForm.repeat.${scope}Hint`)}
          onPress={() => {
            onClose();
            onSelect(scope);
          }}
        />
      ))}
    </Sheet>
  );
}
