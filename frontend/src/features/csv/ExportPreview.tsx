import { buildCsvLayout } from '@tallygrove/core/csv/buildCsvLayout';
import { buildCsvTable } from '@tallygrove/core/csv/formatCsv';
import { getScopeName } from '@tallygrove/core/csv/getCsvFileName';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { CsvTable } from './CsvTable';
import { type ExportOptions, useExportContent } from './useExportContent';

const PREVIEW_EXPENSE_COUNT = 3;

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  title: { paddingHorizontal: SPACING.sm, paddingVertical: 10, backgroundColor: colors.hero },
}));

/** The file's first rows, and what its columns sum to. */
export function ExportPreview({ options }: { options: ExportOptions }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scope, separator } = options;
  const { groups, expenses } = useExportContent(options);
  const layout = buildCsvLayout(groups, scope);
  const hasOtherMembers = groups.some(({ people }) => people.length > 2);
  // Without a third member, a friend's column is their balance with the user, as in one group.
  const contentsKey = scope.type === 'friend' && !hasOtherMembers ? 'group' : scope.type;

  return (
    <Column gap="sm">
      <Card style={styles.card}>
        <Row style={styles.title}>
          <Icon icon={FileSpreadsheet} color="onHero" />
          <AppText variant="rowTitle" color="onHero">
            {getScopeName(groups, scope) ?? t('csv.export.everything')}
          </AppText>
        </Row>
        <CsvTable
          label={t('csv.export.preview')}
          rows={buildCsvTable(expenses.slice(0, PREVIEW_EXPENSE_COUNT), layout, separator)}
          rowCount={PREVIEW_EXPENSE_COUNT + 1}
        />
      </Card>
      <AppText variant="caption" color="secondaryText">
        {t(`csv.export.contents.${contentsKey}`)}
      </AppText>
    </Column>
  );
}
