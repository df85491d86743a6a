import { useNavigation } from '@react-navigation/native';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import type { GroupView } from '../../store/appStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

const MAX_AVATAR_COUNT = 4;
const MAX_NARROW_AVATAR_COUNT = 3;

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
  avatarRing: {
    marginRight: -6,
    borderWidth: 2,
    borderColor: colors.hero,
    borderRadius: RADII.pill,
  },
  overflowCount: { marginLeft: 12 },
}));

/** The members' avatars on the cover card. A tap opens the settings, which list the members. */
export function MembersButton({ view: { group, people } }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const members = people.filter(isActivePerson);
  const avatarCount = useIsNarrowScreen() ? MAX_NARROW_AVATAR_COUNT : MAX_AVATAR_COUNT;
  const overflowCount = members.length - avatarCount;

  return (
    <Touchable
      aria-label={t('groupList.memberCount', { count: members.length })}
      onPress={() => navigation.navigate('GroupSettings', { groupId: group.id })}
      style={styles.button}
    >
      {members.slice(0, avatarCount).map((person) => (
        <View key={person.id} style={styles.avatarRing}>
          <PersonAvatar person={person} size={30} />
        </View>
      ))}
      {overflowCount > 0 && (
        <AppText variant="chip" color="onHero" style={styles.overflowCount}>
          +{overflowCount}
        </AppText>
      )}
    </Touchable>
  );
}
