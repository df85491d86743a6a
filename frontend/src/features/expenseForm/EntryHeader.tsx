import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getGroupTitle } from '../../components/personNames';
import type { GroupView } from '../../store/appStore';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { Touchable } from '../../ui/Touchable';
import type { EntryFormState } from './useEntryForm';

const ENTRY_KINDS = ['expense', 'iou'] as const;

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.field,
  },
  title: { flexShrink: 1 },
});

function TargetImage({ view }: { view: GroupView | undefined }): ReactNode {
  if (view && !view.group.isPrivatePair) return <GroupThumbnail group={view.group} size={40} />;
  return <PersonAvatar person={view?.people.find(({ id }) => id !== view.me.id)} />;
}

/** Whom the entry is shared with, and its kind. An edit can change neither. */
export function EntryHeader({
  entry,
  onPressTarget,
}: {
  entry: EntryFormState;
  onPressTarget: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const view = entry.target?.view;
  const title = view ? getGroupTitle(view) : t('expenseForm.target.none');
  const summary = (
    <>
      <TargetImage view={view} />
      <View style={styles.title}>
        <AppText variant="caption" color="secondaryText">
          {t('expenseForm.target.label')}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
      </View>
    </>
  );
  if (entry.source.edited) return <Row>{summary}</Row>;

  return (
    <Row wraps>
      <Touchable
        aria-label={`${t('expenseForm.target.label')}: ${title}`}
        onPress={onPressTarget}
        style={styles.target}
      >
        {summary}
        <Icon icon={ChevronDown} size={18} color="secondaryText" />
      </Touchable>
      <Segments
        label={t('expenseForm.kind')}
        options={ENTRY_KINDS.map((value) => ({ value, label: t(`shared.kinds.${value}`) }))}
        value={entry.kind}
        onChange={entry.changeKind}
      />
    </Row>
  );
}
