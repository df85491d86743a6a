import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Column } from './layout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg },
  text: { maxWidth: '100%' },
  action: { paddingHorizontal: SPACING.lg },
});

/** The card for an empty, finished or failed view, with the next action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card gap="md" style={styles.card}>
      <IconCircle icon={icon} size={64} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="subheading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Card>
  );
}
