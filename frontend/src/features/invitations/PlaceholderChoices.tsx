import type { JoinCandidate } from '@tallygrove/core/api/invitationSchemas';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { IconCircle } from '../../ui/IconCircle';
import { Column } from '../../ui/layout';

interface PlaceholderChoicesProps {
  placeholders: JoinCandidate[];
  /** A person id, null for someone new, or undefined before the user has chosen. */
  value: string | null | undefined;
  onChange: (personId: string | null) => void;
}

export function PlaceholderChoices({
  placeholders,
  value,
  onChange,
}: PlaceholderChoicesProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {t('invitations.join.question')}
        </AppText>
        <AppText color="secondaryText">{t('invitations.join.questionHint')}</AppText>
      </Column>
      <Column gap="sm" role="radiogroup" aria-label={t('invitations.join.question')}>
        {placeholders.map(({ id, contactId, name }) => (
          <ChoiceRow
            key={id}
            title={name}
            leading={<Avatar colorId={contactId} name={name} />}
            isSelected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <ChoiceRow
          title={t('invitations.join.someoneNew')}
          subtitle={t('invitations.join.someoneNewHint', { name: user.name })}
          leading={<IconCircle icon={UserRoundPlus} />}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </Column>
    </Column>
  );
}
