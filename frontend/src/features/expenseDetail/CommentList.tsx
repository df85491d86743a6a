import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { SyncBadge } from '../../components/SyncBadge';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupExpense } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, padding: 12, borderTopLeftRadius: SPACING.xs },
});

export function CommentList({ view, expense }: GroupExpense): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const comments = view.comments.filter(({ expenseId }) => expenseId === expense.id);
  if (comments.length === 0)
    return <AppText color="secondaryText">{t('expenseDetail.comments.empty')}</AppText>;

  return comments.map(({ id, authorId, createdAt, text }) => (
    <Row key={id} accessible align="flex-start">
      <PersonAvatar person={view.peopleById.get(authorId)} size={32} />
      <Card gap="xs" style={styles.bubble}>
        <Row wraps>
          <AppText variant="chip">{getPersonLabel(view, authorId)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatDateTime(createdAt)}
          </AppText>
          <SyncBadge syncState={view.syncStates.get(id)} />
        </Row>
        <AppText selectable>{text}</AppText>
      </Card>
    </Row>
  ));
}
