import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { LabelledPerson, type LabelledPersonProps } from './LabelledPerson';
import { getPersonLabel } from './personNames';

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});

/** A row that shows who has a role and opens the sheet that changes it. */
export function PersonButton({
  onPress,
  ...personProps
}: LabelledPersonProps & { onPress: () => void }): ReactNode {
  const { view, personId, label, name = getPersonLabel(view, personId) } = personProps;
  return (
    <Touchable aria-label={`${label}: ${name}`} onPress={onPress} style={styles.button}>
      <LabelledPerson {...personProps} />
      <Icon icon={ChevronDown} color="secondaryText" />
    </Touchable>
  );
}
