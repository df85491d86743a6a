import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ViewStyle } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { usePageGutter } from '../ui/usePageGutter';

/** The space between an icon button's edge and its icon. */
const ICON_INSET = 14;

interface WebHeaderOptions extends Pick<NativeStackNavigationOptions, 'headerLeft'> {
  headerLeftContainerStyle?: ViewStyle;
  headerRightContainerStyle?: ViewStyle;
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ArrowLeft} label={t('shared.back')} onPress={navigation.goBack} />;
}

/** Aligns a browser's header with the page's column. A phone has the system's header. */
export function useWebHeaderOptions(): WebHeaderOptions {
  const padding = usePageGutter() - ICON_INSET;
  if (Platform.OS !== 'web') return {};
  return {
    // The library's button is 30 wide and has an English label.
    headerLeft: ({ canGoBack }) => canGoBack && <BackButton />,
    headerLeftContainerStyle: { paddingStart: padding },
    headerRightContainerStyle: { paddingEnd: padding },
  };
}
