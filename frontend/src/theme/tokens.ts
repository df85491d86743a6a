import type { CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import type { GroupType } from '@tallygrove/core/groups/groupTypes';
import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  page: '#F7F5F0',
  card: '#FFFFFF',
  muted: '#EDEBE3',
  primary: '#1C3F39',
  onPrimary: '#F7F5F0',
  text: '#121A18',
  secondaryText: '#5C6B67',
  border: '#DCD9CE',
  negative: '#BE3E1E',
  positive: '#567156',
  warning: '#925F2D',
  negativeTint: '#FCEFEB',
  positiveTint: '#EDF2EB',
  warningTint: '#FAF0E2',
  /** The deep green card at the top of a page, and what sits on it. */
  hero: '#1C3F39',
  onHero: '#F7F5F0',
  onHeroSecondary: '#C5D6D0',
  heroFill: 'rgba(247, 245, 240, 0.14)',
  scrim: 'rgba(10, 13, 12, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#0A0D0C',
  card: '#121715',
  muted: '#1A221F',
  primary: '#87C0B2',
  onPrimary: '#0A0D0C',
  text: '#F7F5F0',
  secondaryText: '#8EA39D',
  border: '#24302C',
  negative: '#FF8A66',
  positive: '#8FC98F',
  warning: '#F5C28F',
  negativeTint: '#2B1B15',
  positiveTint: '#18261B',
  warningTint: '#292217',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** For tints and chart fills in both themes, never for text. */
export const CATEGORY_COLORS: Record<CategoryId, string> = {
  food: '#E05D3D',
  groceries: '#6B8E6B',
  rent: '#3F8F82',
  utilities: '#C9952F',
  transport: '#5B84B1',
  travel: '#B97F4F',
  entertainment: '#9172B5',
  gifts: '#C9668A',
  other: '#84918D',
};

/** Each has a contrast of at least 4.5 with `onHero`. */
export const AVATAR_COLORS = [
  '#2F6A5F',
  '#9A4A30',
  '#4F6B45',
  '#46658A',
  '#85602A',
  '#6F568F',
  '#93475F',
  '#3E6670',
];

export const GROUP_TYPE_COLORS: Record<GroupType, string> = {
  home: '#2F6A5F',
  trip: '#85602A',
  couple: '#9A4A30',
  other: '#4F6B45',
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { field: 12, card: 16, hero: 20, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const FLOATING_SHADOW = '0 6px 20px rgba(10, 13, 12, 0.22)';

/** A weight is selected by family. `fontWeight` would synthesize bold on Android. */
export const FONT_FAMILIES = {
  title: 'Outfit_700Bold',
  heading: 'Outfit_600SemiBold',
  body: 'Figtree_400Regular',
  strong: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.title, fontSize: 32, lineHeight: 43 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 24, lineHeight: 32 },
  subheading: { fontFamily: FONT_FAMILIES.heading, fontSize: 20, lineHeight: 27 },
  rowTitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.strong, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: FONT_FAMILIES.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.strong, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
