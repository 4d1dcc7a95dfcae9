import { parseArgs } from 'node:util';

import { scoreChecker } from './checker.ts';
import { scoreGuard } from './guard.ts';
import { scoreTutor } from './tutor/index.ts';

type Command = (
  file: string,
  options: { rows: boolean; limit?: number; save?: string }
) => Promise<void>;

const COMMANDS: Record<string, Command> = {
  guard: scoreGuard,
  checker: scoreChecker,
  tutor: scoreTutor,
};

const USAGE =
  'Usage: npm run -s eval -- guard|checker FILE [--rows], or tutor FILE [--limit COUNT] [--save FILE]';

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      rows: { type: 'boolean', default: false },
      limit: { type: 'string' },
      save: { type: 'string' },
    },
  });
  const [name = '', file, ...extra] = positionals;
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command || !file || extra.length > 0) throw new Error(USAGE);
  if (!/^[1-9]\d*$/.test(values.limit ?? '1')) throw new Error('--limit takes a count above zero');
  await command(file, { ...values, limit: values.limit ? Number(values.limit) : undefined });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
