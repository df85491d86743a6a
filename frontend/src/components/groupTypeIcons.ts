import type { GroupType } from '@tallygrove/core/groups/groupTypes';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Plane from 'lucide-react-native/icons/plane';
import Trees from 'lucide-react-native/icons/trees';

export const GROUP_TYPE_ICONS: Record<GroupType, LucideIcon> = {
  home: House,
  trip: Plane,
  couple: Heart,
  other: Trees,
};
