import { api } from '@/lib/api';
import type { RegistrationResult } from '@/lib/services';
import type { Device } from '@/schemas/notifications';

export async function registerDevice(token: Device): Promise<RegistrationResult> {
  try {
    await api.devices.$put({ json: token });
    return { status: 'registered' };
  } catch {
    return { status: 'failed' };
  }
}
