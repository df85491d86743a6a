import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedInParams } from '../navigation/routes';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.heroFill,
  },
}));

/** The pill on a `hero` card that opens the invitation to a group, or for one of its people. */
export function InviteButton(params: SignedInParams['Invite']): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable style={styles.pill} onPress={() => navigation.navigate('Invite', params)}>
      <Icon icon={UserRoundPlus} size={18} color="onHero" />
      <AppText variant="chip" color="onHero">
        {t('groupDetail.invite')}
      </AppText>
    </Touchable>
  );
}
