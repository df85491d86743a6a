import type { Group } from '@tallygrove/core/api/groupSchemas';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useImageSource } from '../../components/useImageSource';
import { type PhotoSource, pickPhoto } from '../../platform/photoPicker';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useSheetState } from '../../ui/useSheetState';
import { CoverBackdrop } from './CoverBackdrop';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import type { CoverChange } from './saveCoverChange';

interface CoverFieldProps {
  group: Pick<Group, 'type' | 'coverUrl'>;
  /** Null while the cover is unchanged. */
  value: CoverChange | null;
  onChange: (change: CoverChange) => void;
}

const useStyles = createThemedStyles((colors) => ({
  card: { minHeight: 132, alignItems: 'flex-start', padding: SPACING.md },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.heroFill,
  },
}));

/** The cover photo field of the group form. The form calls `saveCoverChange` when it saves. */
export function CoverField({ group, value, onChange }: CoverFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const sheet = useSheetState();
  const savedImage = useImageSource(value ? null : group.coverUrl);
  const imageSource = value?.photoUri ? { uri: value.photoUri } : savedImage;

  const pickCover = useAsyncAction(async (source: PhotoSource) => {
    const photoUri = await pickPhoto(source, 'cover');
    if (photoUri) onChange({ photoUri });
  });

  return (
    <>
      <Card variant="hero" onPress={sheet.open} style={styles.card}>
        <CoverBackdrop groupType={group.type} source={imageSource} />
        <Row style={styles.pill}>
          {pickCover.isRunning ? (
            <ActivityIndicator aria-hidden color={colors.onHero} />
          ) : (
            <Icon icon={Camera} color="onHero" />
          )}
          <AppText variant="chip" color="onHero">
            {imageSource ? t('photos.cover.change') : t('photos.cover.add')}
          </AppText>
        </Row>
      </Card>
      <PhotoSourceSheet
        title={t('photos.cover.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={pickCover.run}
        onRemove={imageSource && (() => onChange({ photoUri: null }))}
      />
    </>
  );
}
