import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GroupView } from '../../store/appStore';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useIsLargeText } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { useSheetState } from '../../ui/useSheetState';
import { ExportSheet } from '../csv/ExportSheet';
import { MoreActionsSheet } from './MoreActionsSheet';

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  button: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: RADII.field,
  },
  largeTextButton: { minWidth: '30%', paddingVertical: SPACING.xs },
});

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={[styles.button, isLargeText && styles.largeTextButton]}>
      <Icon icon={icon} color="primary" />
      <AppText variant="badge">{label}</AppText>
    </Touchable>
  );
}

export function GroupToolbar({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportSheet = useSheetState();
  const moreSheet = useSheetState();
  const groupId = view.group.id;

  return (
    <>
      <Card variant="muted" style={styles.toolbar}>
        <ToolbarButton
          icon={Sigma}
          label={t('navigation.Totals')}
          onPress={() => navigation.navigate('Totals', { groupId })}
        />
        <ToolbarButton
          icon={ChartPie}
          label={t('navigation.Charts')}
          onPress={() => navigation.navigate('Charts', { groupId })}
        />
        <ToolbarButton
          icon={Search}
          label={t('navigation.Search')}
          onPress={() => navigation.navigate('Search', { groupId })}
        />
        <ToolbarButton icon={Download} label={t('groupDetail.export')} onPress={exportSheet.open} />
        <ToolbarButton icon={Ellipsis} label={t('groupDetail.more')} onPress={moreSheet.open} />
      </Card>
      <ExportSheet
        scope={{ type: 'group', groupId }}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
      <MoreActionsSheet view={view} isOpen={moreSheet.isOpen} onClose={moreSheet.close} />
    </>
  );
}
