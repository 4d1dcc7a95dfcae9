import type { z } from 'zod';

/** A JSON value that survives a reload and belongs to one browser tab, as if to one device. */
export function tabValue<T>(key: string, schema: z.ZodType<T>) {
  return {
    read: (): T | undefined => {
      const stored = sessionStorage.getItem(key);
      return stored === null ? undefined : schema.parse(JSON.parse(stored));
    },
    write: (value: T) => {
      sessionStorage.setItem(key, JSON.stringify(value));
    },
  };
}
