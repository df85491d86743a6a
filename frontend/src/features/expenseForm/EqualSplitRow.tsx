import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import { AppText } from '../../ui/AppText';
import { useChoiceRowStyles } from '../../ui/ChoiceRow';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { PersonAmountText } from './PersonAmountText';

interface EqualSplitRowProps {
  person: Person;
  name: string;
  isIncluded: boolean;
  onToggle: (personId: string) => void;
}

const styles = StyleSheet.create({ content: { rowGap: 0 }, name: { flexShrink: 1 } });

/** A choice row whose amount moves below the name when both do not fit on one line. */
export const EqualSplitRow = memo(function EqualSplitRow({
  person,
  name,
  isIncluded,
  onToggle,
}: EqualSplitRowProps): ReactNode {
  const { t } = useTranslation();
  const rowStyles = useChoiceRowStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      onPress={() => onToggle(person.id)}
      style={[rowStyles.row, isIncluded && rowStyles.selected]}
    >
      <Icon
        icon={isIncluded ? SquareCheck : Square}
        size={22}
        color={isIncluded ? 'primary' : 'secondaryText'}
      />
      <PersonAvatar person={person} size={32} />
      <Row grows wraps justify="space-between" style={styles.content}>
        <View style={styles.name}>
          <AppText variant="strong">{name}</AppText>
          {!isActivePerson(person) && (
            <AppText variant="caption" color="secondaryText">
              {t('expenseForm.removedPerson.label')}
            </AppText>
          )}
        </View>
        {isIncluded && <PersonAmountText personId={person.id} variant="rowTitle" />}
      </Row>
    </Touchable>
  );
});
