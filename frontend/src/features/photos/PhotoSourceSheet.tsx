import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { logError } from '../../platform/logError';
import {
  hasCameraPermission,
  type PhotoSource,
  requestCameraPermission,
} from '../../platform/photoPicker';
import { useIsOffline } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';

interface PhotoSourceOptionsProps {
  onClose: () => void;
  /** For the camera, called once its permission is granted. */
  onSelect: (source: PhotoSource) => void;
  /** Adds an option that removes the current photo. */
  onRemove?: () => void;
}

function PhotoSourceOptions({ onClose, onSelect, onRemove }: PhotoSourceOptionsProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const openSettings = useAsyncAction(() => Linking.openSettings());
  const selectSource = useAsyncAction(async (source: PhotoSource) => {
    if (source === 'camera' && !(await requestCameraPermission())) return setIsCameraDenied(true);
    onClose();
    onSelect(source);
  });

  // The user can grant the permission in Settings and return to this sheet.
  useEffect(() => {
    if (!isCameraDenied) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      hasCameraPermission().then((isGranted) => {
        if (isGranted) setIsCameraDenied(false);
      }, logError);
    });
    return () => subscription.remove();
  }, [isCameraDenied]);

  return (
    <>
      <OfflineNotice message={t('photos.offline')} />
      {isCameraDenied && (
        <>
          <Notice tone="warning" icon={Lock} message={t('photos.cameraDenied')} />
          <Button label={t('photos.openSettings')} onPress={openSettings.run} />
        </>
      )}
      <RowGroup>
        <ListRow
          icon={Camera}
          title={t('photos.sources.camera')}
          disabled={isOffline}
          onPress={() => selectSource.run('camera')}
        />
        <ListRow
          icon={Images}
          title={t('photos.sources.library')}
          disabled={isOffline}
          onPress={() => selectSource.run('library')}
        />
        {onRemove && (
          <ListRow
            icon={Trash}
            title={t('photos.remove')}
            color="negative"
            disabled={isOffline}
            onPress={() => {
              onClose();
              onRemove();
            }}
          />
        )}
      </RowGroup>
    </>
  );
}

/** Offers the camera and the library, asks for the camera permission, and explains a denial. */
export function PhotoSourceSheet({
  title,
  isOpen,
  ...optionsProps
}: PhotoSourceOptionsProps & { title: string; isOpen: boolean }): ReactNode {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={optionsProps.onClose}>
      <PhotoSourceOptions {...optionsProps} />
    </Sheet>
  );
}
