import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import type { Offering, ProPlan } from './billing';
import { getMonthlyEquivalentMinor, getSavingPercent } from './planPricing';

/** Multiplied by the font scale, so that the cards stack when the text is large. */
const MIN_CARD_WIDTH = 136;

interface PlanCardsProps {
  offerings: Offering[];
  selectedPlan: ProPlan;
  onSelect: (plan: ProPlan) => void;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, borderWidth: 2, padding: 11 },
}));

export function PlanCards({ offerings, selectedPlan, onSelect }: PlanCardsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

  function describeBilling(offering: Offering): string {
    if (offering.plan === 'monthly') return t('pro.plans.billedMonthly');
    const price = formatMoney(getMonthlyEquivalentMinor(offering), offering.currency);
    return t('pro.plans.monthlyEquivalent', { price });
  }

  return (
    <Row role="radiogroup" aria-label={t('pro.plans.label')} align="stretch" wraps>
      {offerings.map((offering) => {
        const { plan, priceMinor, currency } = offering;
        const isSelected = plan === selectedPlan;
        const percent = getSavingPercent(offering, offerings);
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.card, { flexBasis }, isSelected && styles.selected]}
          >
            <Row justify="space-between">
              <AppText variant="strong">{t(`pro.plans.${plan}.name`)}</AppText>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'secondaryText'}
              />
            </Row>
            <MoneyText variant="heading" amountMinor={priceMinor} currency={currency} />
            <AppText variant="caption" color="secondaryText">
              {describeBilling(offering)}
            </AppText>
            {percent > 0 && (
              <Row>
                <Badge tone="positive" label={t('pro.plans.saving', { percent })} />
              </Row>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}
