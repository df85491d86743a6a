import type { GroupType } from '@tallygrove/core/groups/groupTypes';
import { Image, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverPattern } from './CoverPattern';

/** Over a white photo, the lighter stop leaves `onHeroSecondary` text a contrast above 4.5. */
const GRADIENT_COLORS = ['rgba(6, 32, 26, 0.74)', 'rgba(20, 52, 46, 0.88)'] as const;

interface CoverBackdropProps {
  groupType: GroupType;
  source: ImageSource | undefined;
}

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });

/** Shows the pattern when there is no photo, or when the photo fails to load. */
export function CoverBackdrop({ groupType, source }: CoverBackdropProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {source && source.uri !== failedUri ? (
        <>
          <Image
            source={source}
            alt=""
            onError={() => setFailedUri(source.uri)}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={GRADIENT_COLORS}
            start={{ x: 0.6, y: 0.3 }}
            end={{ x: 0, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        </>
      ) : (
        <CoverPattern groupType={groupType} />
      )}
    </View>
  );
}
