import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { PersonAvatar } from '../../components/PersonAvatar';
import { findPairFriend, getGroupTitle } from '../../components/personNames';
import type { GroupView } from '../../store/appStore';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { SelectField } from '../../ui/SelectField';
import { Touchable } from '../../ui/Touchable';
import { isEdit } from './resolveEntrySource';
import type { EntryFormState } from './useEntryForm';

const ENTRY_KINDS = ['expense', 'iou'] as const;

const styles = StyleSheet.create({
  // The segments grow only when they wrap onto a line of their own.
  kind: { flexGrow: 1, maxWidth: '100%' },
  target: {
    flexGrow: 100,
    flexBasis: 130,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});

function TargetSummary({ view, isEditable }: { view: GroupView; isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  const friend = findPairFriend(view);
  return (
    <Row>
      {friend ? <PersonAvatar person={friend} /> : <GroupThumbnail group={view.group} size={40} />}
      <Column grows>
        <Row gap="xs">
          <AppText variant="caption" color="secondaryText">
            {t('expenseForm.target.label')}
          </AppText>
          {isEditable && <Icon icon={ChevronDown} size={16} color="secondaryText" />}
        </Row>
        <AppText variant="rowTitle" numberOfLines={2}>
          {getGroupTitle(view)}
        </AppText>
      </Column>
    </Row>
  );
}

/** Whom the entry is shared with, and its kind. An edit can change neither. */
export function EntryHeader({
  entry,
  onChooseTarget,
}: {
  entry: EntryFormState;
  onChooseTarget: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const view = entry.target?.view;
  const label = t('expenseForm.target.label');
  const kindSegments = (
    <Segments
      label={t('expenseForm.kind')}
      options={ENTRY_KINDS.map((value) => ({ value, label: t(`shared.kinds.${value}`) }))}
      value={entry.kind}
      onChange={entry.changeKind}
    />
  );

  if (!view) {
    return (
      <Column gap="md">
        {kindSegments}
        {entry.kind === 'expense' && (
          <SelectField
            label={label}
            valueText={t('expenseForm.target.none')}
            onPress={onChooseTarget}
          />
        )}
      </Column>
    );
  }
  if (isEdit(entry.source)) return <TargetSummary view={view} isEditable={false} />;
  return (
    <Row wraps>
      <Touchable
        aria-label={`${label}: ${getGroupTitle(view)}`}
        onPress={onChooseTarget}
        style={styles.target}
      >
        <TargetSummary view={view} isEditable />
      </Touchable>
      <Column style={styles.kind}>{kindSegments}</Column>
    </Row>
  );
}
