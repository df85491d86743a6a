import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '../features/account/AccountScreen';
import { ActivityScreen } from '../features/activity/ActivityScreen';
import { FriendsScreen } from '../features/friends/FriendsScreen';
import { GroupsScreen } from '../features/groupList/GroupsScreen';
import { useAppState } from '../store/hooks';
import { useColors } from '../theme/ThemeContext';
import { FONT_FAMILIES, TEXT_STYLES } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { useColumnMargin } from '../ui/useColumnMargin';
import type { TabParams } from './routes';
import { useSignedInEffects } from './useSignedInEffects';

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(icon: LucideIcon, badgeCount = 0): BottomTabNavigationOptions {
  const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);
  return {
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'primary' : 'secondaryText'} />
    ),
    tabBarBadge: badgeCount > 0 ? badgeText : undefined,
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const columnMargin = useColumnMargin();
  const invitationCount = useAppState(({ confirmed }) => confirmed.account.invitations.length);
  const unreadCount = useAppState(({ confirmed }) => confirmed.unreadActivityCount);
  useSignedInEffects();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        title: t(`navigation.${route.name}`),
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.badge,
        // A tab has a fixed size, which would clip a scaled label.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          backgroundColor: colors.negative,
          color: colors.onPrimary,
          fontFamily: FONT_FAMILIES.bold,
          fontSize: 11,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: columnMargin,
          backgroundColor: colors.card,
          borderTopColor: colors.border,
          elevation: 0,
        },
      })}
    >
      <Tab.Screen name="Groups" component={GroupsScreen} options={createTabOptions(LayoutGrid)} />
      <Tab.Screen
        name="Friends"
        component={FriendsScreen}
        options={createTabOptions(UsersRound, invitationCount)}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={createTabOptions(Bell, unreadCount)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(CircleUserRound)}
      />
    </Tab.Navigator>
  );
}
