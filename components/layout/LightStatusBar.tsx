import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** White status icons over a gradient. Screens stay mounted when covered, so it follows focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
