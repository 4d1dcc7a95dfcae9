export type Sample = {
  /** Finds the question however it was worded. */
  cue: RegExp;
  question: string;
  /** The answer first, then its other forms. */
  answers: [string, ...string[]];
  opening: string;
  hints: [string, string, string];
  steps: string[];
};
