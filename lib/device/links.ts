import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { Links } from '@/lib/services';

import { attempt } from './attempt';

export const links: Links = {
  openSettings: () => attempt(openSettings),
  openPage: (url) => attempt(() => openBrowserAsync(url)),
};
