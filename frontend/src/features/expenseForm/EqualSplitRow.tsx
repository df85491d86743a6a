import type { Person } from '@tallygrove/core/api/groupSchemas';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getRemovalLabel } from '../../components/personNames';
import { useChoiceRowStyles } from '../../ui/ChoiceRow';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { RowText } from '../../ui/RowText';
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
          <RowText title={name} subtitle={getRemovalLabel(person)} />
        </View>
        {isIncluded && <PersonAmountText personId={person.id} variant="rowTitle" />}
      </Row>
    </Touchable>
  );
});
