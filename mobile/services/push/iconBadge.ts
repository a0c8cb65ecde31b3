// The package's index signs up for remote pushes as it loads, which throws in Expo Go on Android.
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications/build/NotificationPermissions';
import { setBadgeCountAsync } from 'expo-notifications/build/setBadgeCountAsync';
import { PermissionStatus } from 'expo';
import { Platform } from 'react-native';

/** Asks once. After a refusal, only the phone's settings can allow it. */
export async function allowIconBadge(): Promise<boolean> {
  // Android's launchers take a count with no permission.
  if (Platform.OS === 'android') return true;
  const { status, granted } = await getPermissionsAsync();
  if (status !== PermissionStatus.UNDETERMINED) return granted;
  return (await requestPermissionsAsync({ ios: { allowBadge: true } })).granted;
}

/** Does nothing without the permission, or on a launcher that has no badges. */
export async function setIconBadge(count: number): Promise<void> {
  await setBadgeCountAsync(count);
}
