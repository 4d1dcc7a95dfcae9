/** The drawings' colours. They are the same in light and dark: only the tint behind them changes. */
export const paint = {
  gold: '#FCC434',
  amber: '#F5A313',
  orange: '#F2711C',
  cream: '#FFF8E3',
  blush: '#FFC4AC',
  coral: '#F4626C',
  mint: '#6EE7B7',
  green: '#10B981',
  emerald: '#047857',
  sky: '#A5D2FF',
  blue: '#3B82F6',
  lilac: '#C4B5FD',
  violet: '#8B5CF6',
  wood: '#B9773F',
  white: '#FFFFFF',
  mist: '#D5DDE8',
  slate: '#8494AB',
  ink: '#1F2937',
} as const;

export const tints = {
  green: { light: '#D7F7E6', dark: '#123D35' },
  teal: { light: '#D0F3F5', dark: '#123B47' },
  blue: { light: '#DEEBFE', dark: '#1A3158' },
  indigo: { light: '#E3E7FF', dark: '#272D5E' },
  violet: { light: '#EEE7FE', dark: '#33275C' },
  rose: { light: '#FFE4E6', dark: '#4A2336' },
  orange: { light: '#FFE8D1', dark: '#4A2E22' },
  lime: { light: '#E9F7C9', dark: '#2C3D1E' },
  grey: { light: '#E6EBF2', dark: '#2A364A' },
} as const;

export type Tint = keyof typeof tints;
