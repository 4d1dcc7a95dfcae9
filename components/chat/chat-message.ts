import type { Message } from '@/schemas/sessions';

/** A message that is still on its way shows its photo from the device. */
export type ChatMessage = Message & { photoUri?: string };

export type Reader = 'child' | 'parent';

/** The child said that they may be in danger, and the reply offers help. */
export const needsCare = ({ safety }: Message) => safety === 'self_harm' || safety === 'abuse';
