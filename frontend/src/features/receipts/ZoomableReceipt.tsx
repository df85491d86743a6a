import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useImageSource } from '../../components/useImageSource';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import type { Size } from './zoomTransform';
import { ZoomViewport } from './ZoomViewport';
import type { ZoomViewportRef } from './zoomViewportProps';

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomableReceiptProps {
  receiptUrl: string;
  onError: () => void;
}

const useStyles = createThemedStyles((colors) => ({
  viewport: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.muted,
  },
  image: { flex: 1 },
  toolbar: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));

export function ZoomableReceipt({ receiptUrl, onError }: ZoomableReceiptProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const source = useImageSource(receiptUrl);
  const [viewport, setViewport] = useState<Size>({ width: 1, height: 1 });
  const [imageSize, setImageSize] = useState<Size>();
  const zoomRef = useRef<ZoomViewportRef>(null);

  return (
    <Column grows>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        {!imageSize && (
          <ActivityIndicator
            accessibilityLabel={t('shared.loading')}
            size="large"
            color={colors.primary}
          />
        )}
        <ZoomViewport ref={zoomRef} layout={{ viewport, image: imageSize ?? viewport }}>
          <Image
            accessible
            source={source}
            accessibilityLabel={t('receipts.photo')}
            contentFit="contain"
            // Decoding at the view's size would blur the zoomed text.
            allowDownscaling={false}
            draggable={false}
            onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
            onError={onError}
            style={styles.image}
          />
        </ZoomViewport>
      </View>
      <Row
        gap="md"
        justify="center"
        style={[styles.toolbar, { paddingBottom: SPACING.sm + insets.bottom }]}
      >
        <IconButton
          icon={ZoomOut}
          label={t('receipts.zoomOut')}
          isFilled
          onPress={() => zoomRef.current?.multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('receipts.zoomIn')}
          isFilled
          onPress={() => zoomRef.current?.multiplyScale(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </Column>
  );
}
