import type { Person } from '@tallygrove/core/api/groupSchemas';
import type { ReactNode } from 'react';
import type { GroupView } from '../store/appStore';
import { PersonAvatar } from './PersonAvatar';
import { getPersonLabel, getRemovalLabel } from './personNames';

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
    subtitle: getRemovalLabel(person),
    leading: <PersonAvatar person={person} size={32} />,
  }));
}
