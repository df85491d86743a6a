import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../theme/ThemeContext';
import { FLOATING_SHADOW, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Pinned below the title, such as a search field. */
  header?: ReactNode;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  /** Keeps the maximum height, for content whose length changes while the user types. */
  isTall?: boolean;
  children: ReactNode;
}

export const MAX_SHEET_HEIGHT_FRACTION = 0.88;

export const useSheetStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    boxShadow: FLOATING_SHADOW,
  },
  handle: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  body: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

export function SheetHeader({
  title,
  header,
  onClose,
}: Pick<SheetProps, 'title' | 'header' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const styles = useSheetStyles();
  return (
    <Column gap="sm" style={styles.header}>
      <Row justify="space-between">
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <IconButton icon={X} label={t('shared.close')} onPress={onClose} isFilled />
      </Row>
      {header}
    </Column>
  );
}
