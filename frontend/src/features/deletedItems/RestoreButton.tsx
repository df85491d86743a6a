import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { Button } from '../../ui/Button';

interface RestoreButtonProps {
  /** Names the item for screen readers. */
  title: string;
  onRestore: () => Promise<void>;
}

export function RestoreButton({ title, onRestore }: RestoreButtonProps): ReactNode {
  const { t } = useTranslation();
  const restoration = useAsyncAction(onRestore);
  return (
    <Button
      grows
      icon={RotateCcw}
      label={t('deletedItems.restore')}
      accessibilityLabel={t('deletedItems.restoreItem', { title })}
      onPress={restoration.run}
    />
  );
}
