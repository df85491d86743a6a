import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryTile } from '../../components/CategoryTile';
import { getExpenseCaption, getExpenseTitle } from '../../components/expenseText';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row, SplitRow } from '../../ui/layout';
import { SectionLabel } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';
import type { EntryItem, TermItem, TotalItem } from './buildExplanationItems';

// The list is virtualized, so each row draws its own slice of the section's card.
const useStyles = createThemedStyles((colors) => ({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  term: { borderTopWidth: 1 },
  firstTerm: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  total: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: colors.muted,
  },
  content: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  entry: { gap: 12 },
}));

export function HeadingRow({ title }: { title: string }): ReactNode {
  return (
    <View style={useStyles().heading}>
      <SectionLabel title={title} />
    </View>
  );
}

interface TermRowProps {
  item: TermItem;
  currency: string;
  isFirst: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function TermRow({
  item,
  currency,
  isFirst,
  isExpanded,
  onToggle,
}: TermRowProps): ReactNode {
  const styles = useStyles();
  const isExpandable = item.entries.length > 0;
  const content = (
    <SplitRow trailing={<MoneyText amountMinor={item.amountMinor} currency={currency} />}>
      <AppText variant="strong">{item.title}</AppText>
      {item.subtitle ? (
        <Row gap="xs">
          <AppText variant="caption" color="secondaryText">
            {item.subtitle}
          </AppText>
          {isExpandable && (
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="secondaryText" />
          )}
        </Row>
      ) : null}
    </SplitRow>
  );

  return (
    <View style={[styles.slice, styles.term, isFirst && styles.firstTerm]}>
      {isExpandable ? (
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" style={styles.content}>
          {content}
        </View>
      )}
    </View>
  );
}

export function EntryRow({ view, item }: { view: GroupView; item: EntryItem }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { expense, amountMinor } = item;
  const amount = (
    <MoneyText
      variant="chip"
      color="secondaryText"
      amountMinor={amountMinor}
      currency={expense.currency}
    />
  );

  return (
    <View style={styles.slice}>
      <Touchable
        onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
        style={styles.content}
      >
        <Row style={styles.entry}>
          <CategoryTile categoryId={expense.categoryId} kind={expense.kind} />
          <Column grows>
            <SplitRow trailing={amount}>
              <AppText variant="chip" numberOfLines={2}>
                {getExpenseTitle(view, expense)}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {getExpenseCaption(view, expense, formatters)}
              </AppText>
            </SplitRow>
          </Column>
        </Row>
      </Touchable>
    </View>
  );
}

export function TotalRow({ item, currency }: { item: TotalItem; currency: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" style={[styles.slice, styles.total, styles.content]}>
      <SplitRow
        hasShortText
        trailing={
          <MoneyText variant="subheading" amountMinor={item.amountMinor} currency={currency} />
        }
      >
        <AppText variant="rowTitle">{item.title}</AppText>
      </SplitRow>
    </View>
  );
}
