import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/ThemeContext';
import { BRAND_MARK } from './brandMark';

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-10 -10 120 120">
        <Rect x={-10} y={-10} width={120} height={120} rx={30} fill={colors.hero} />
        <Path
          d={BRAND_MARK.strokePath}
          stroke={colors.onHero}
          strokeWidth={BRAND_MARK.strokeWidth}
          strokeLinecap="round"
        />
        <Path d={BRAND_MARK.leafPath} fill={colors.onHero} />
      </Svg>
    </View>
  );
}
