import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';

interface CollapsibleRowGroupProps {
  collapsedRowCount: number;
  children: ReactElement[];
}

/** A card of rows that shows the first few and a button for the rest. */
export function CollapsibleRowGroup({
  collapsedRowCount,
  children,
}: CollapsibleRowGroupProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenRowCount = children.length - collapsedRowCount;
  // The button is as tall as a row, so hiding a single row saves nothing.
  const isCollapsed = !isExpanded && hiddenRowCount > 1;

  return (
    <RowGroup>
      {isCollapsed ? children.slice(0, collapsedRowCount) : children}
      {isCollapsed && (
        <Button
          variant="ghost"
          icon={ChevronDown}
          label={t('expenseDetail.showMore', { count: hiddenRowCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
