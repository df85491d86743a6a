import type { JoinPreview } from '@tallygrove/core/api/invitationSchemas';
import { formatInviteCode, parseInviteCode } from '@tallygrove/core/groups/inviteCode';
import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineNotice } from '../../components/OfflineNotice';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/SessionContext';
import { FONT_FAMILIES } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconCircle } from '../../ui/IconCircle';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { JoinConfirmation } from './JoinConfirmation';

/** Above this scale, a whole code does not fit the field on a narrow phone. */
const MAX_CODE_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
  codeInput: {
    minHeight: 72,
    fontFamily: FONT_FAMILIES.heading,
    fontSize: 28,
    letterSpacing: 4,
    textAlign: 'center',
  },
});

function formatIfComplete(text: string): string {
  const code = parseInviteCode(text);
  return code ? formatInviteCode(code) : text;
}

function JoinForm({ initialText }: { initialText: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const [text, setText] = useState(formatIfComplete(initialText));
  const [showsFormatError, setShowsFormatError] = useState(
    initialText !== '' && !parseInviteCode(initialText),
  );
  const code = parseInviteCode(text);

  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['joinPreview', code],
    queryFn: () =>
      api.request<JoinPreview>({ method: 'POST', url: '/invite-codes/preview', data: { code } }),
    enabled: code !== null,
    // Each request with a wrong code counts towards the account's attempt limit.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  function changeText(newText: string): void {
    setText(formatIfComplete(newText));
    setShowsFormatError(false);
  }

  function submitCode(): void {
    if (code) void refetch({ cancelRefetch: false });
    else setShowsFormatError(true);
  }

  if (code && preview) {
    return (
      <JoinConfirmation
        code={code}
        preview={preview}
        onStalePreview={refetch}
        onChangeCode={() => changeText('')}
      />
    );
  }

  const requestErrorMessage = error ? getErrorMessage(error) : undefined;
  return (
    <Screen
      footer={
        <Button isLarge label={t('shared.continue')} onPress={submitCode} isBusy={isFetching} />
      }
    >
      <OfflineNotice />
      <Column gap="sm" align="center">
        <IconCircle icon={KeyRound} size={64} />
        <AppText role="heading" variant="heading" align="center">
          {t('invitations.join.title')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('invitations.join.message')}
        </AppText>
      </Column>
      <TextField
        label={t('invitations.join.code')}
        placeholder={t('invitations.join.codePlaceholder')}
        error={showsFormatError ? t('invitations.join.codeIncomplete') : requestErrorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        autoFocus={text === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.codeInput}
      />
    </Screen>
  );
}

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactNode {
  const code = route.params?.code ?? '';
  // The key restarts the form when another link arrives while this screen is open.
  return <JoinForm key={code} initialText={code} />;
}
