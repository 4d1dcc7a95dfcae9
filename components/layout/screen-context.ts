import { createContext } from 'react';

import type { Gradient } from '@/lib/theme';

import type { ColumnWidth } from './Column';

/** Lets a hero match its screen's status bar and line up with its content. */
export const ScreenLook = createContext<{ gradient: Gradient; width: ColumnWidth }>({
  gradient: 'green',
  width: 'readable',
});

/** True beside a list, whose screen already shows the offline banner. */
export const InDetailPane = createContext(false);

/** The edge that the tab bar already keeps clear. It doesn't for a sheet, which covers the bar. */
export const TabBarEdge = createContext<'bottom' | 'left' | null>(null);
