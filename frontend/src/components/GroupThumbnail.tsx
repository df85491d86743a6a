import type { Group } from '@tallygrove/core/api/groupSchemas';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROUP_TYPE_COLORS, RADII } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { GROUP_TYPE_ICONS } from './groupTypeIcons';
import { useImageSource } from './useImageSource';

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

/** A group's cover photo, or the icon of its type. */
export function GroupThumbnail({
  group,
  size = 52,
}: {
  group: Pick<Group, 'type' | 'coverUrl'>;
  size?: number;
}): ReactNode {
  const source = useImageSource(group.coverUrl);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: GROUP_TYPE_COLORS[group.type] },
      ]}
    >
      <Icon icon={GROUP_TYPE_ICONS[group.type]} size={size / 2} color="onHero" />
      {source && (
        <Image source={source} recyclingKey={source.uri} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
