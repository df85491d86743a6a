import type { ActivityType } from '@tallygrove/core/activity/activityTypes';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';

const TYPE_ICONS: Record<ActivityType, LucideIcon> = {
  expense_added: Plus,
  expense_repeated: Repeat,
  expense_edited: Pencil,
  expense_deleted: Trash,
  expense_restored: RotateCcw,
  payment_recorded: ArrowLeftRight,
  payment_started: Clock,
  payment_confirmed: Check,
  payment_failed: X,
  comment_added: MessageCircle,
  series_edited: Repeat,
  series_stopped: Repeat,
  member_added: UserRoundPlus,
  member_joined: UserRoundPlus,
  member_left: UserRoundMinus,
  member_removed: UserRoundMinus,
  group_created: UsersRound,
  group_imported: FileSpreadsheet,
  group_converted: Coins,
  group_updated: Pencil,
  group_deleted: Trash,
  group_restored: RotateCcw,
};

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -8,
    bottom: -8,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.muted,
  },
}));

/** The actor's avatar with an icon for the type of event. */
export function ActivityAvatar({
  actor,
  type,
}: {
  actor: Person | undefined;
  type: ActivityType;
}): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <PersonAvatar person={actor} />
      <View style={styles.badge}>
        <Icon icon={TYPE_ICONS[type]} size={12} />
      </View>
    </View>
  );
}
