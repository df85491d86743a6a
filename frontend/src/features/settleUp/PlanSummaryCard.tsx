import type { CurrencyPlan } from '@tallygrove/core/repayment/repaymentTypes';
import { summarizePlans } from '@tallygrove/core/repayment/summarizePlans';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shareWithToast } from '../../components/textSharing';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { formatPlanText } from './transferText';

export function PlanSummaryCard({
  view,
  plans,
}: {
  view: GroupView;
  plans: CurrencyPlan[];
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { transferCount, directCount, isMinimal } = useMemo(
    () => summarizePlans(view.expenses, plans),
    [view.expenses, plans],
  );

  return (
    <Card variant="muted">
      <Row>
        <Column grows gap="xs">
          <AppText variant="subheading">
            {directCount > transferCount
              ? t('settleUp.reducedPaymentCount', { count: transferCount, directCount })
              : t('settleUp.paymentCount', { count: transferCount })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t(isMinimal ? 'settleUp.minimalPlan' : 'settleUp.shortPlan')}
          </AppText>
        </Column>
        <IconButton
          icon={Share2}
          color="primary"
          label={t('settleUp.sharePlan')}
          onPress={() => shareWithToast(formatPlanText(view, plans, formatters))}
        />
      </Row>
    </Card>
  );
}
