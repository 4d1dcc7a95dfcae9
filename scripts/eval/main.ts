import { parseArgs } from 'node:util';

import { scoreChecker } from './checker.ts';
import { scoreGuard } from './guard.ts';

type Command = (file: string, options: { rows: boolean }) => Promise<void>;

const COMMANDS: Record<string, Command> = {
  guard: scoreGuard,
  checker: scoreChecker,
};

const USAGE = `Usage: npm run -s eval -- ${Object.keys(COMMANDS).join('|')} FILE [--rows]`;

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { rows: { type: 'boolean', default: false } },
  });
  const [name = '', file, ...extra] = positionals;
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command || !file || extra.length > 0) throw new Error(USAGE);
  await command(file, values);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
