import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GroupView } from '../store/appStore';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { PersonAvatar } from './PersonAvatar';
import { getPersonLabel } from './personNames';

export interface LabelledPersonProps {
  view: GroupView;
  personId: string;
  /** The person's role, such as "Paid by". */
  label: string;
  /** Replaces the name, for a `personId` that names nobody. */
  name?: string;
  /** Replaces the avatar. */
  leading?: ReactNode;
}

export const LABELLED_AVATAR_SIZE = 36;

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: 12 },
  text: { flexShrink: 1 },
});

export function LabelledPerson({
  view,
  personId,
  label,
  name = getPersonLabel(view, personId),
  leading,
}: LabelledPersonProps): ReactNode {
  return (
    <Row style={styles.row}>
      {leading ?? (
        <PersonAvatar person={view.peopleById.get(personId)} size={LABELLED_AVATAR_SIZE} />
      )}
      <Column style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="rowTitle">{name}</AppText>
      </Column>
    </Row>
  );
}
