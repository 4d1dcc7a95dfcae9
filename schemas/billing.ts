import { z } from 'zod';
import { familySchema } from './family.ts';
import { platformSchema } from './notifications.ts';

export const receiptSchema = z.object({
  platform: platformSchema,
  productId: z.string().regex(/^[\w.-]{1,200}$/),
  receipt: z.string().trim().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionSchema = familySchema.pick({
  subscriptionStatus: true,
  subscriptionExpiresAt: true,
});
