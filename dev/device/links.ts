import { attempt } from '@/lib/device/attempt';
import type { Links, CallResult } from '@/lib/services';

import { recordCall, switches, type DeviceCall } from './switchboard';
import { showBanner } from './system-ui';

function follow(call: DeviceCall, action: () => unknown): Promise<CallResult> {
  recordCall(call);
  return switches().links ? Promise.resolve({ status: 'failed' }) : attempt(action);
}

export const links: Links = {
  openSettings: () =>
    follow({ call: 'openSettings' }, () =>
      showBanner({ title: 'System settings', body: "A phone now shows Askling's permissions." })
    ),
  openPage: (url) => follow({ call: 'openPage', url }, () => open(url, '_blank', 'noopener')),
};
