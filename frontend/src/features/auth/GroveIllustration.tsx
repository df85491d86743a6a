import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../theme/ThemeContext';
import { CATEGORY_COLORS } from '../../theme/tokens';

/** The hills extend past both sides of the view box, so that they span a card of any width. */
const HILL_PATHS = [
  'M-300 150v-36q110-30 220-6t200-4q90-26 200 0t320-6v52z',
  'M-300 150v-16q150-18 300-4t170-2q110-16 220 0t250-4v26z',
];
const LEAF_PATH = 'M0-22C-21-30-19-60 0-78C19-60 21-30 0-22z';
const TRUNK_PATH = 'M0 0v-56M0-34l-8-8M0-44l7-7';
const TREES = [
  { x: -96, scale: 0.9 },
  { x: -56, scale: 1.25 },
  { x: -14, scale: 0.8 },
  { x: 26, scale: 1.1 },
  { x: 322, scale: 0.95 },
  { x: 362, scale: 1.3 },
  { x: 406, scale: 0.85 },
  { x: 446, scale: 1.1 },
];
const RECEIPT_PATH =
  'M78 8h64a8 8 0 0 1 8 8v108l-10-7-10 7-10-7-10 7-10-7-10 7-10-7-10 7V16a8 8 0 0 1 8-8z';
const SHOULDERS_PATH = 'M-10 11a10 8 0 0 1 20 0q-10 6-20 0z';
/** Each line of the receipt leads to the person who shares it. */
const SHARES = [
  { color: CATEGORY_COLORS.food, lineY: 46, lineLength: 34, x: 222, y: 22 },
  { color: CATEGORY_COLORS.utilities, lineY: 62, lineLength: 24, x: 268, y: 62 },
  { color: CATEGORY_COLORS.rent, lineY: 78, lineLength: 30, x: 222, y: 102 },
];

/** A receipt split between three people, in front of a grove. It is drawn for a hero card. */
export function GroveIllustration({ height }: { height: number }): ReactNode {
  const { hero, onHero, onHeroSecondary } = useColors();
  return (
    <Svg width="100%" height={height} viewBox="0 0 342 150" preserveAspectRatio="xMidYMax meet">
      {HILL_PATHS.map((path) => (
        <Path key={path} d={path} fill={onHero} fillOpacity={0.06} />
      ))}
      {TREES.map(({ x, scale }) => (
        <G key={x} transform={`translate(${x} 138) scale(${scale})`}>
          <Path d={LEAF_PATH} fill={onHero} fillOpacity={0.1} />
          <Path
            d={TRUNK_PATH}
            stroke={onHero}
            strokeOpacity={0.2}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      ))}
      <Path d={RECEIPT_PATH} fill={onHero} />
      <G fill="none" strokeLinecap="round" strokeWidth={5}>
        <Path d="M96 25h28M84 100h14M118 100h18" stroke={hero} />
        {SHARES.map(({ color, lineY, lineLength, x, y }) => (
          <G key={color}>
            <Path d={`M84 ${lineY}h${lineLength}`} stroke={onHeroSecondary} />
            <Path d={`M128 ${lineY}h8`} stroke={color} />
            <Path
              d={`M157 ${lineY}C185 ${lineY} 175 ${y} ${x} ${y}`}
              stroke={onHeroSecondary}
              strokeWidth={2}
              strokeDasharray="0.1 6"
            />
            <G transform={`translate(${x} ${y})`}>
              <Circle r={20} fill={color} />
              <Circle cy={-6} r={6} fill={onHero} />
              <Path d={SHOULDERS_PATH} fill={onHero} />
            </G>
          </G>
        ))}
      </G>
    </Svg>
  );
}
