import { useNavigation } from '@react-navigation/native';
import { deviceNotifications } from '../../platform/deviceNotifications';
import { logError } from '../../platform/logError';
import { useSessionManager } from '../../session/SessionContext';

/** Returns the function that removes the account's data and notifications from this device. */
export function useSignOut(): () => Promise<void> {
  const navigation = useNavigation();
  const { signOut } = useSessionManager();
  return async () => {
    // A browser keeps its address while signed out, and the next sign-in opens that address.
    navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
    await signOut();
    await deviceNotifications.dismissAll().catch(logError);
  };
}
