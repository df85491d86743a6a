import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS, RADII } from '../theme/tokens';
import { AppText } from './AppText';

interface AvatarProps {
  /** A UUID. Its random last digits select the colour. */
  colorId: string;
  name: string;
  source?: ImageSource;
  size?: number;
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Decorative: the name must also appear as text. The initials show until the photo has loaded. */
export function Avatar({ colorId, name, source, size = 40 }: AvatarProps): ReactNode {
  const backgroundColor = AVATAR_COLORS[parseInt(colorId.slice(-4), 16) % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="rowTitle"
        color="onHero"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {getInitials(name)}
      </AppText>
      {source && (
        <Image source={source} recyclingKey={source.uri} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
