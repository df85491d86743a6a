import { GROUP_TYPES, type GroupType } from '@tallygrove/core/groups/groupTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUP_TYPE_ICONS } from '../../components/groupTypeIcons';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Row, useIsLargeText } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';

interface GroupTypeFieldProps {
  value: GroupType;
  onChange: (type: GroupType) => void;
}

interface GroupTypeTileProps {
  type: GroupType;
  isSelected: boolean;
  onPress: () => void;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wide: { minWidth: '45%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

function GroupTypeTile({ type, isSelected, onPress }: GroupTypeTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wide, isSelected && styles.selected]}
    >
      <Icon icon={GROUP_TYPE_ICONS[type]} size={22} color={color} />
      <AppText variant="chip" color={color}>
        {t(`shared.groupTypes.${type}`)}
      </AppText>
    </Touchable>
  );
}

export function GroupTypeField({ value, onChange }: GroupTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('groupSettings.type')}>
      <Row wraps align="stretch" role="radiogroup" aria-label={t('groupSettings.type')}>
        {GROUP_TYPES.map((type) => (
          <GroupTypeTile
            key={type}
            type={type}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </Row>
    </Field>
  );
}
