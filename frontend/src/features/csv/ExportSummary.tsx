import type { CsvScope } from '@tallygrove/core/csv/csvScope';
import { getScopeName } from '@tallygrove/core/csv/getCsvFileName';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useExportedGroups } from './useExportedGroups';

/** Says which rows the file has and what its columns sum to. */
export function ExportSummary({ scope }: { scope: CsvScope }): ReactNode {
  const { t } = useTranslation();
  const groups = useExportedGroups(scope);
  const hasOtherMembers = groups.some(({ people }) => people.length > 2);
  // Without a third member, a friend's column is their balance with the user, as in one group.
  const contentsKey = scope.type === 'friend' && !hasOtherMembers ? 'group' : scope.type;

  return (
    <Card variant="muted" gap="xs">
      <Row>
        <Icon icon={FileSpreadsheet} color="primary" />
        <AppText variant="rowTitle">
          {getScopeName(groups, scope) ?? t('csv.export.everything')}
        </AppText>
      </Row>
      <AppText variant="caption" color="secondaryText">
        {t(`csv.export.contents.${contentsKey}`)}
      </AppText>
    </Card>
  );
}
