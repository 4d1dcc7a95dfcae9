import { Stack } from 'expo-router';

import { useCatchUp } from '@/lib/useCatchUp';
import { verifyHeldReceipt } from '@/modules/billing/data/receipts';
import { useNotifications } from '@/modules/notifications/data/useNotifications';
import { useDeviceTimeZone } from '@/modules/settings/data/useDeviceTimeZone';

export function ParentNavigator() {
  useNotifications();
  useDeviceTimeZone();
  useCatchUp(verifyHeldReceipt);
  return <Stack screenOptions={{ headerShown: false }} />;
}
