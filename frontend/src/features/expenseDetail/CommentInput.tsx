import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { LIMITS } from '@tallygrove/core/limits';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../components/useAsyncAction';
import { validateText } from '../../components/validateText';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useServices, useSession } from '../../session/SessionContext';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

const styles = StyleSheet.create({
  input: {
    minHeight: 0,
    maxHeight: 120,
    paddingVertical: 15,
    // A browser's text area otherwise has two lines, whatever its text.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});

interface CommentInputProps {
  expense: Expense;
  onSent: () => void;
}

export function CommentInput({ expense, onSent }: CommentInputProps): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const { generateId } = useServices();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const textError = validateText(text, LIMITS.commentLength);
  useDiscardGuard(text !== '');

  const submission = useAsyncAction(async () => {
    await engine.enqueueMutation({
      type: 'createComment',
      id: generateId(),
      groupId: expense.groupId,
      expenseId: expense.id,
      text,
    });
    setDraft('');
    onSent();
  }, 'inline');

  return (
    <TextField
      multiline
      hidesLabel
      label={t('expenseDetail.comments.input')}
      placeholder={t('expenseDetail.comments.input')}
      value={draft}
      onChangeText={setDraft}
      error={textError ?? submission.errorMessage}
      style={styles.input}
      trailing={
        <IconButton
          icon={SendHorizontal}
          color="primary"
          label={t('expenseDetail.comments.send')}
          disabled={text === '' || textError !== undefined}
          onPress={submission.run}
        />
      }
    />
  );
}
