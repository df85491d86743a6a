import type { ReceiptItem, ShareInput } from '@tallygrove/core/api/expenseSchemas';
import { toggleAssignee } from '@tallygrove/core/receipts/receiptItems';
import { splitByItems } from '@tallygrove/core/receipts/splitByItems';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MoneyText } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useSession } from '../../session/SessionContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ChoiceRow, useChoiceRowStyles } from '../../ui/ChoiceRow';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { SheetScrollView } from '../../ui/SheetScrollView';
import { Touchable } from '../../ui/Touchable';
import { formatAssigneeNames, getAssigneeName, getItemTitle } from './itemText';
import type { ItemizedReceipt } from './ReceiptItemList';

const styles = StyleSheet.create({
  // Cancels the sheet's padding, so that the people scroll to its edges.
  picker: { marginHorizontal: -SPACING.lg },
  pickerContent: { paddingHorizontal: SPACING.lg },
  name: { maxWidth: 120 },
});

interface AssignItemsSheetProps extends ItemizedReceipt {
  isOpen: boolean;
  onClose: () => void;
  onChangeItem: (itemIndex: number, item: ReceiptItem) => void;
  onApply: (shares: ShareInput[]) => void;
}

/** Assigns items to one person at a time, which keeps the list short in a large group. */
export function AssignItemsSheet({
  items,
  totalMinor,
  currency,
  people,
  isOpen,
  onClose,
  onChangeItem,
  onApply,
}: AssignItemsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const choiceStyles = useChoiceRowStyles();
  const [selectedPersonId, setSelectedPersonId] = useState<string>();
  const selectedPerson = people.find(({ id }) => id === selectedPersonId) ?? people[0];
  if (!selectedPerson) return null;

  const personIds = people.map(({ id }) => id);
  const shares = splitByItems(items, totalMinor ?? 0, personIds);
  const owedByPersonId = new Map(shares.map(({ personId, value }) => [personId, value]));

  const personPicker = (
    <SheetScrollView horizontal style={styles.picker} contentContainerStyle={styles.pickerContent}>
      <Row role="radiogroup" aria-label={t('receipts.assign.people')}>
        {people.map((person) => (
          <Touchable
            key={person.id}
            role="radio"
            aria-checked={person === selectedPerson}
            onPress={() => setSelectedPersonId(person.id)}
            style={[choiceStyles.row, person === selectedPerson && choiceStyles.selected]}
          >
            <PersonAvatar person={person} size={32} />
            <Column>
              <AppText variant="chip" numberOfLines={1} style={styles.name}>
                {getAssigneeName(person, userId)}
              </AppText>
              <MoneyText amountMinor={owedByPersonId.get(person.id) ?? 0} currency={currency} />
            </Column>
          </Touchable>
        ))}
      </Row>
    </SheetScrollView>
  );

  return (
    <Sheet
      title={t('receipts.assign.title')}
      isOpen={isOpen}
      onClose={onClose}
      header={personPicker}
      footer={
        <Button
          label={t('receipts.assign.apply')}
          disabled={shares.length === 0}
          onPress={() => onApply(shares)}
        />
      }
    >
      <AppText variant="caption" color="secondaryText">
        {totalMinor ? t('receipts.assign.hint') : t('receipts.assign.needsTotal')}
      </AppText>
      {items.map((item, itemIndex) => (
        <ChoiceRow
          key={itemIndex}
          role="checkbox"
          title={getItemTitle(item, itemIndex)}
          subtitle={formatAssigneeNames(item, people, userId) || t('receipts.assign.everyone')}
          trailing={<MoneyText amountMinor={item.amountMinor} currency={currency} />}
          isSelected={item.personIds.includes(selectedPerson.id)}
          onPress={() => onChangeItem(itemIndex, toggleAssignee(item, selectedPerson.id))}
        />
      ))}
    </Sheet>
  );
}
