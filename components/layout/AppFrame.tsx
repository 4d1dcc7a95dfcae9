import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';

import { ToastHost } from '@/components/feedback/ToastHost';
import { useTheme, type Theme } from '@/lib/theme';

type Props = { children: ReactNode };

function navigationTheme({ scheme, colors, tones }: Theme) {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: tones.green.ink,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: tones.red.solid,
    },
  };
}

/** Gives the navigators, the window and the status bar our colours, and shows toasts above them. */
export function AppFrame({ children }: Props) {
  const theme = useTheme();
  const navigation = useMemo(() => navigationTheme(theme), [theme]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeProvider value={navigation}>
      <StatusBar style="auto" />
      {children}
      <ToastHost />
    </ThemeProvider>
  );
}
