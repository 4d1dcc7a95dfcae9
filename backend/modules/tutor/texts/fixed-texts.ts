/** What the tutor says in its own fixed words. Informal, and never guessing the child's gender. */
export type FixedTexts = {
  choose: string;
  unreadable: string;
  off_topic: string;
  unsafe: string;
  comfort: string;
  care: string;
  helpline: (numbers: string) => string;
  emergency: (number: string) => string;
  localEmergency: string;
  photoRead: (question: string) => string;
  showYourWay: string;
  answerLabel: string;
  verdicts: Record<'right' | 'rightStep' | 'wrong' | 'repeated' | 'guessing' | 'noAnswer', string>;
  /** Questions that help with any task. They hold no number, since it could be the answer. */
  nudges: [string, ...string[]];
  /** Said before and after a nudge that has been used, so that no reply comes twice. */
  openers: string[];
  closers: string[];
};
