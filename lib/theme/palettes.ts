/** Green acts, blue talks, amber warns, violet is paid, red destroys. */
export type Tone = 'green' | 'blue' | 'amber' | 'violet' | 'red' | 'grey';

type Shades = {
  /** Bars, charts and other decoration. Too pale to carry text. */
  vivid: string;
  /** A fill under `onSolid` text. */
  solid: string;
  /** Text and icons on the page or on a card. */
  ink: string;
  tint: string;
  onTint: string;
};

const lightColors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  quiet: '#F3F4F6',
  text: '#1F2937',
  muted: '#5B6472',
  divider: '#E5E7EB',
  outline: '#D1D5DB',
  onSolid: '#FFFFFF',
  /** Tiles and buttons on a gradient. It darkens, so white text keeps its contrast. */
  glass: 'rgba(0, 0, 0, 0.16)',
  glassEdge: 'rgba(255, 255, 255, 0.18)',
  glow: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(11, 18, 32, 0.6)',
  shadow: 'rgba(17, 24, 39, 0.08)',
};

export type Palette = {
  colors: typeof lightColors;
  tones: Record<Tone, Shades>;
  gradients: Record<'green' | 'blue' | 'violet', readonly [string, string]>;
};

const shades = (vivid: string, solid: string, ink: string, tint: string, onTint: string) => ({
  vivid,
  solid,
  ink,
  tint,
  onTint,
});

export const light: Palette = {
  colors: lightColors,
  tones: {
    green: shades('#10B981', '#047857', '#047857', '#E3FBEE', '#065F46'),
    blue: shades('#3B82F6', '#2563EB', '#2563EB', '#EFF6FF', '#1E40AF'),
    amber: shades('#F59E0B', '#B45309', '#B45309', '#FEF3C7', '#92400E'),
    violet: shades('#8B5CF6', '#7C3AED', '#7C3AED', '#F1EDFF', '#5B21B6'),
    red: shades('#EF4444', '#DC2626', '#C81E1E', '#FEF2F2', '#991B1B'),
    grey: shades('#9CA3AF', '#4B5563', '#4B5563', '#F3F4F6', '#374151'),
  },
  gradients: {
    green: ['#047857', '#065F46'],
    blue: ['#2563EB', '#1E40AF'],
    violet: ['#7C3AED', '#5B21B6'],
  },
};

export const dark: Palette = {
  colors: {
    ...lightColors,
    page: '#0B1220',
    card: '#162032',
    quiet: '#212D42',
    text: '#F3F4F6',
    muted: '#A7B0C0',
    divider: '#28354B',
    outline: '#43526B',
    scrim: 'rgba(0, 0, 0, 0.7)',
    shadow: 'rgba(0, 0, 0, 0.35)',
  },
  tones: {
    green: shades('#10B981', '#047857', '#34D399', '#0F3830', '#A7F3D0'),
    blue: shades('#3B82F6', '#2563EB', '#7CB3FF', '#172F57', '#BFDBFE'),
    amber: shades('#F59E0B', '#B45309', '#FBBF24', '#3D2E10', '#FDE68A'),
    violet: shades('#8B5CF6', '#7C3AED', '#B9A2FF', '#2E2459', '#DDD6FE'),
    red: shades('#EF4444', '#DC2626', '#FC8C8C', '#431C23', '#FECACA'),
    grey: shades('#6B7280', '#4B5563', '#C3CAD6', '#28354B', '#D9DEE7'),
  },
  gradients: {
    green: ['#065F46', '#05382D'],
    blue: ['#1E40AF', '#172554'],
    violet: ['#5B21B6', '#35156E'],
  },
};
