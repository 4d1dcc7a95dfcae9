import type { CallResult } from '@/lib/services';

export async function attempt(action: () => unknown): Promise<CallResult> {
  try {
    await action();
    return { status: 'done' };
  } catch {
    return { status: 'failed' };
  }
}
