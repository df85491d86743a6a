import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useImageSource } from '../../components/useImageSource';
import { type PhotoSource, pickPhoto } from '../../platform/photoPicker';
import { useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { Avatar } from '../../ui/Avatar';
import { IconCircle } from '../../ui/IconCircle';
import { Touchable } from '../../ui/Touchable';
import { useSheetState } from '../../ui/useSheetState';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { savePhoto } from './savePhoto';

const AVATAR_SIZE = 72;
const AVATAR_PATH = '/me/avatar';

const useStyles = createThemedStyles((colors) => ({
  button: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADII.pill },
  busyOverlay: {
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

/** The user's avatar as a button that changes or removes the photo. */
export function AvatarEditor(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const session = useSession();
  const user = useUser();
  const imageSource = useImageSource(user.avatarUrl);
  const sheet = useSheetState();

  const changeAvatar = useAsyncAction(async (source: PhotoSource) => {
    const photoUri = await pickPhoto(source, 'avatar');
    if (photoUri) await savePhoto(session, AVATAR_PATH, photoUri);
  });
  const removeAvatar = useAsyncAction(() => savePhoto(session, AVATAR_PATH, null));
  const isBusy = changeAvatar.isRunning || removeAvatar.isRunning;

  return (
    <>
      <Touchable
        aria-label={imageSource ? t('photos.avatar.change') : t('photos.avatar.add')}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={sheet.open}
        style={styles.button}
      >
        <Avatar colorId={user.id} name={user.name} source={imageSource} size={AVATAR_SIZE} />
        {isBusy && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.busyOverlay]}>
            <ActivityIndicator color={colors.onHero} />
          </View>
        )}
        <View style={styles.badge}>
          <IconCircle icon={Camera} size={28} fill="card" />
        </View>
      </Touchable>
      <PhotoSourceSheet
        title={t('photos.avatar.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={changeAvatar.run}
        onRemove={imageSource && removeAvatar.run}
      />
    </>
  );
}
