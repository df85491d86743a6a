import { countRemainingRetentionDays } from '@tallygrove/core/history/countRemainingRetentionDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/layout';

const WARNING_DAY_COUNT = 7;

interface DeletedItemHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  deletedAt: string;
}

export function DeletedItemHeader({
  leading,
  title,
  subtitle,
  deletedAt,
}: DeletedItemHeaderProps): ReactNode {
  const { t } = useTranslation();
  const dayCount = countRemainingRetentionDays(deletedAt, new Date());
  return (
    <Row accessible gap="md">
      {leading}
      <Column grows gap="xs">
        <Row wraps gap="xs" justify="space-between">
          <AppText variant="strong">{title}</AppText>
          <Badge
            tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
            label={t('deletedItems.daysLeft', { count: dayCount })}
          />
        </Row>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}
