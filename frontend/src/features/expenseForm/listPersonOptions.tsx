import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import type { ReactNode } from 'react';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { i18n } from '../../i18n/i18n';
import type { GroupView } from '../../store/appStore';

interface PersonOption {
  value: string;
  label: string;
  subtitle: string | undefined;
  leading: ReactNode;
}

export function listPersonOptions(view: GroupView, people: Person[]): PersonOption[] {
  return people.map((person) => ({
    value: person.id,
    label: getPersonLabel(view, person.id),
    subtitle: isActivePerson(person) ? undefined : i18n.t('expenseForm.removedPerson.label'),
    leading: <PersonAvatar person={person} size={32} />,
  }));
}
