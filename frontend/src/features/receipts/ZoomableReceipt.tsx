import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useImageSource } from '../../components/useImageSource';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { useZoom } from './useZoom';
import type { Size } from './zoomTransform';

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
  const { gesture, imageStyle, multiplyScale } = useZoom({
    viewport,
    image: imageSize ?? viewport,
  });

  return (
    <Column grows>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={styles.viewport}
        >
          {!imageSize && (
            <ActivityIndicator
              aria-label={t('shared.loading')}
              size="large"
              color={colors.primary}
            />
          )}
          <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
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
          </Animated.View>
        </View>
      </GestureDetector>
      <Row
        gap="md"
        justify="center"
        style={[styles.toolbar, { paddingBottom: SPACING.sm + insets.bottom }]}
      >
        <IconButton
          icon={ZoomOut}
          label={t('receipts.zoomOut')}
          isFilled
          onPress={() => multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('receipts.zoomIn')}
          isFilled
          onPress={() => multiplyScale(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </Column>
  );
}
