import { useNavigation } from '@react-navigation/native';
import { isDeletable, isEditable } from '@tallygrove/core/expenses/expenseStatus';
import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ExpenseRow, type ExpenseRowProps } from '../../components/ExpenseRow';
import { FORM_SCREEN_NAMES } from '../../components/formScreenNames';
import { useColors } from '../../theme/ThemeContext';
import { type ColorName, RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { useExpenseDeletion } from './useExpenseDeletion';

const styles = StyleSheet.create({
  actions: { paddingLeft: SPACING.sm },
  action: {
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
});

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  fill: ColorName;
  onPress: () => void;
}

function SwipeAction({ icon, label, fill, onPress }: SwipeActionProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color="onPrimary" />
      <AppText variant="badge" color="onPrimary">
        {label}
      </AppText>
    </Touchable>
  );
}

/** An expense row that reveals Edit and Delete when it is swiped left. */
export const SwipeableExpenseRow = memo(function SwipeableExpenseRow(
  rowProps: ExpenseRowProps,
): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { requestDeletion, scopeSheet } = useExpenseDeletion(rowProps);
  const { expense } = rowProps;

  // FlashList recycles this component for other expenses, which must start closed.
  useEffect(() => swipeableRef.current?.reset(), [expense.id]);

  function handleEdit(): void {
    swipeableRef.current?.close();
    navigation.navigate(FORM_SCREEN_NAMES[expense.kind], {
      groupId: expense.groupId,
      expenseId: expense.id,
    });
  }

  function handleDelete(): void {
    swipeableRef.current?.close();
    requestDeletion();
  }

  // The actions are mounted behind a closed row too. A screen reader finds them on the detail screen.
  const renderActions = (): ReactNode => (
    <Row aria-hidden align="stretch" style={styles.actions}>
      {isEditable(expense) && (
        <SwipeAction icon={Pencil} label={t('shared.edit')} fill="primary" onPress={handleEdit} />
      )}
      <SwipeAction icon={Trash} label={t('shared.delete')} fill="negative" onPress={handleDelete} />
    </Row>
  );

  if (!isDeletable(expense)) return <ExpenseRow {...rowProps} />;
  return (
    <>
      <Swipeable ref={swipeableRef} overshootRight={false} renderRightActions={renderActions}>
        <ExpenseRow {...rowProps} />
      </Swipeable>
      {scopeSheet}
    </>
  );
});
