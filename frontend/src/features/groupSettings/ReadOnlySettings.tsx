import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPersonName } from '../../components/personNames';
import { getCurrencyName } from '../../i18n/getCurrencyName';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { GroupCover } from '../photos/GroupCover';

/** Replaces the form for a member without the creator's rights. */
export function ReadOnlySettings({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const { group } = view;
  return (
    <Column gap="sm">
      <Card variant="hero" gap="xs">
        <GroupCover group={group} />
        <AppText role="heading" variant="heading" color="onHero">
          {group.name}
        </AppText>
        <AppText color="onHero">{`${t(`shared.groupTypes.${group.type}`)} · ${getCurrencyName(group.defaultCurrency)}`}</AppText>
      </Card>
      <Notice
        message={t('groupSettings.creatorOnly', { name: getPersonName(view, group.creatorId) })}
      />
    </Column>
  );
}
