import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './layout';
import { ModalOverlay } from './ModalOverlay';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ confirmation: OpenConfirmation | null }>(() => ({
  confirmation: null,
}));

function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Shows a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  // A browser's dialog returns the focus to the field when it closes.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, maxHeight: '85%', padding: 0, borderRadius: RADII.hero },
  content: { gap: SPACING.lg, padding: SPACING.lg },
});

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const { confirmation } = useConfirmationStore();
  useEffect(() => () => answerConfirmation(false), []);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('shared.cancel'),
    isDestructive,
  } = confirmation;
  return (
    <ModalOverlay label={title} justify="center" onClose={() => answerConfirmation(false)}>
      <Card style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="sm">
            <AppText role="heading" variant="subheading">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => answerConfirmation(true)}
            />
            <Button
              label={cancelLabel}
              variant="bordered"
              onPress={() => answerConfirmation(false)}
            />
          </Column>
        </ScrollView>
      </Card>
    </ModalOverlay>
  );
}
