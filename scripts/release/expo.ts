import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export function runExpo(args: string[], env: Record<string, string> = {}) {
  execFileSync('npx', ['expo', ...args], {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.askling.example',
      EXPO_PUBLIC_FACEBOOK_APP_ID: '1234567890',
      GOOGLE_SERVICES_FILE: '',
      ...env,
    },
  });
}
