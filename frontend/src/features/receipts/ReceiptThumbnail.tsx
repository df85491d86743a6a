import { Image } from 'expo-image';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageSource } from '../../components/useImageSource';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';

interface ReceiptThumbnailProps {
  receiptUrl: string | null;
  /** A local photo, shown in place of `receiptUrl`. */
  photoUri?: string;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 56,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
}));

/** Shows an icon until the photo has loaded. */
export function ReceiptThumbnail({ receiptUrl, photoUri }: ReceiptThumbnailProps): ReactNode {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const storedImage = useImageSource(receiptUrl && `${receiptUrl}?size=thumbnail`);
  const source = photoUri ? { uri: photoUri } : storedImage;
  return (
    <View aria-hidden style={styles.tile}>
      <Icon icon={ReceiptText} size={24} color="secondaryText" />
      {source && source.uri !== failedUri && (
        <Image
          source={source}
          alt=""
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
