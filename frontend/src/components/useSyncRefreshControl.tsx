import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSession } from '../session/SessionContext';
import { useColors } from '../theme/ThemeContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns the pull-to-refresh control of a screen that shows synced data. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const refresh = useAsyncAction(useSession().engine.sync);
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
