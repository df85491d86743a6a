import type { CsvError } from '@tallygrove/core/csv/csvImportTypes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { getCsvErrorMessage } from './getCsvErrorMessage';

const INITIAL_ERROR_COUNT = 5;
const ERRORS_PER_PAGE = 25;

export function LineErrorList({ errors }: { errors: CsvError[] }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT);
  return (
    <Section title={t('csv.import.problemCount', { count: errors.length })}>
      <RowGroup>
        {errors.slice(0, visibleCount).map((error) => (
          <ListRow
            key={error.lineNumber}
            icon={TriangleAlert}
            color="warning"
            title={t('csv.import.line', { lineNumber: error.lineNumber })}
            subtitle={getCsvErrorMessage(error)}
          />
        ))}
        {visibleCount < errors.length && (
          <Button
            variant="ghost"
            label={t('csv.import.showMore')}
            onPress={() => setVisibleCount(visibleCount + ERRORS_PER_PAGE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
