import { z } from 'zod';

import { pinSchema } from '@/schemas/auth';
import { newChildSchema, type Child, type ChildChanges } from '@/schemas/children';
import { reason } from '@/schemas/errors';
import { ATTEMPT_LIMIT } from '@/schemas/limits';

const typedPin = z.string().trim();
const pinOrBlank = typedPin.refine(
  (pin) => pin === '' || pinSchema.safeParse(pin).success,
  reason('pin_format')
);

/** The server's rules, and the PIN typed twice. An existing child may keep theirs. */
export function childFormSchema(child: Child | undefined) {
  return newChildSchema
    .extend({
      pin: child ? pinOrBlank : pinSchema,
      pinAgain: typedPin,
      attemptLimit: newChildSchema.shape.attemptLimit.unwrap(),
    })
    .refine(({ pin, pinAgain }) => pin === pinAgain, {
      path: ['pinAgain'],
      error: reason('pin_mismatch'),
    })
    .transform(({ name, pin, attemptLimit, grade }) => ({ name, pin, attemptLimit, grade }));
}

export type ChildFormValues = z.input<ReturnType<typeof childFormSchema>>;
export type ChildEntry = z.output<ReturnType<typeof childFormSchema>>;

export function initialValues(child: Child | undefined): ChildFormValues {
  return {
    name: child?.name ?? '',
    pin: '',
    pinAgain: '',
    attemptLimit: child?.attemptLimit ?? ATTEMPT_LIMIT.initial,
    grade: child?.grade ?? null,
  };
}

/** Only what the parent changed, so that an edit made on another device is not undone. */
export function changesTo(child: Child, entry: ChildEntry): ChildChanges {
  const { name, pin, attemptLimit, grade } = entry;
  return {
    ...(name !== child.name && { name }),
    ...(pin !== '' && { pin }),
    ...(attemptLimit !== child.attemptLimit && { attemptLimit }),
    ...(grade !== child.grade && { grade }),
  };
}
