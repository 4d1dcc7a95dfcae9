import type { Outcome } from '@/lib/services';

export async function attempt(action: () => unknown): Promise<Outcome> {
  try {
    await action();
    return { status: 'done' };
  } catch {
    return { status: 'failed' };
  }
}
