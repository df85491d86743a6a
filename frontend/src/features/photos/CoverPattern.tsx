import type { GroupType } from '@tallygrove/core/groups/groupTypes';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/ThemeContext';

/** Up to three layers overlap, which leaves `onHeroSecondary` text a contrast above 4.5. */
const LAYER_OPACITY = 0.055;

function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawWindows(columnXs: number[], rowYs: number[]): string {
  return columnXs.flatMap((x) => rowYs.map((y) => `M${x} ${y}a5 5 0 0 1 10 0v11h-10z`)).join('');
}

function drawFir(centerX: number, height: number): string {
  const unit = height / 10;
  const rightSide = `l${1.8 * unit} ${3.2 * unit}h${-0.8 * unit}l${1.6 * unit} ${2.8 * unit}h${-unit}l${1.7 * unit} ${2.8 * unit}`;
  const trunk = `h${-3 * unit}V180h${-0.6 * unit}v${-1.2 * unit}h${-3 * unit}`;
  const leftSide = `l${1.7 * unit} ${-2.8 * unit}h${-unit}l${1.6 * unit} ${-2.8 * unit}h${-0.8 * unit}`;
  return `M${centerX} ${180 - height}${rightSide}${trunk}${leftSide}z`;
}

/** Starts left of the view box, so that it spans a card of any width. */
const HILLS = 'M-720 180v-14q180-24 360 0t360 0q110-22 200-6t160-8v28z';

/** Silhouettes in a 360 × 180 view box, back to front. */
const LAYERS_BY_GROUP_TYPE: Record<GroupType, string[]> = {
  home: [
    `M138 180v-52l27-22 27 22v52z${drawWindows([150, 170], [138])}`,
    `M240 180V74h9V62h10V50h20v12h10v12h9v106z${drawWindows([253, 275], [86, 114, 142])}`,
    `M186 180V98l30-28 30 28v82z${drawWindows([200, 222], [110, 138])}`,
    `M292 180v-74l36-28 14 11V76h9v20l13 10v74z${drawWindows([310, 336], [116, 142])}`,
    HILLS,
  ],
  trip: [
    drawCircle(226, 62, 18),
    'M96 180l84-72 28 22 76-84 40 46 16-14 20 20v82z',
    'M284 46l-24 27 14-4 9 11 10-12 16 7z',
    'M170 180l70-58 42 32 40-36 38 30v32z',
    HILLS,
  ],
  couple: [
    'M240 158c-38-24-60-47-60-73 0-33 44-43 60-12 16-31 60-21 60 12 0 26-22 49-60 73z',
    'M302 166c-30-19-47-37-47-57 0-26 34-34 47-10 13-24 47-16 47 10 0 20-17 38-47 57z',
    drawCircle(326, 56, 5) + drawCircle(168, 132, 4) + drawCircle(342, 70, 2.5),
    HILLS,
  ],
  other: [drawFir(176, 72), drawFir(282, 136), drawFir(226, 104), drawFir(336, 98), HILLS],
};

export function CoverPattern({ groupType }: { groupType: GroupType }): ReactNode {
  const { onHero } = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMaxYMax meet">
      {LAYERS_BY_GROUP_TYPE[groupType].map((path) => (
        <Path key={path} d={path} fill={onHero} fillOpacity={LAYER_OPACITY} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
