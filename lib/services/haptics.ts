export type HapticCue = 'selection' | 'tap' | 'success' | 'error';

export interface Haptics {
  play: (cue: HapticCue) => void;
}
