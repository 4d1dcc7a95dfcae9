export type HapticCue = 'selection' | 'tap' | 'success' | 'warning' | 'error';

export interface Haptics {
  play: (cue: HapticCue) => void;
}
