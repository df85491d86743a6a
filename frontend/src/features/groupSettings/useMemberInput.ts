import type { NewPerson } from '@tallygrove/core/api/groupSchemas';
import { buildNewPlaceholder } from '@tallygrove/core/groups/buildNewPerson';
import {
  type MemberInput,
  type MemberInputErrorCode,
  parseMemberInput,
} from '@tallygrove/core/groups/parseMemberInput';
import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useServices } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';

export interface MemberInputState {
  inputRef: RefObject<TextInput | null>;
  text: string;
  hasText: boolean;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  /** Returns a new placeholder. Shows the error and returns null when the text is invalid. */
  parsePerson: () => NewPerson | null;
}

/** The state of the field that adds a member by name or email. */
export function useMemberInput(members: MemberInput[]): MemberInputState {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const user = useUser();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [errorCode, setErrorCode] = useState<MemberInputErrorCode>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorCode(undefined);
  }

  function parsePerson(): NewPerson | null {
    const result = parseMemberInput(text, [user, ...members]);
    if (result.ok) return buildNewPlaceholder(generateId(), result.member);
    setErrorCode(result.errorCode);
    inputRef.current?.focus();
    return null;
  }

  return {
    inputRef,
    text,
    hasText: text.trim() !== '',
    errorMessage: errorCode && t(`groupSettings.add.errors.${errorCode}`),
    changeText,
    parsePerson,
  };
}
