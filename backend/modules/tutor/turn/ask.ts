import { ApiError } from '../../../errors.ts';
import type { Model, ModelMessage } from '../../../gateways/model.ts';
import { readModelJson, type Flagged, type OpeningJson, type TurnJson } from '../model-json.ts';
import type { Prompt } from '../prompts/index.ts';

export type Ask = <Json extends OpeningJson | TurnJson>(
  prompt: Prompt<Json>
) => Promise<Json | Flagged>;

type Options = {
  model: Model;
  timeoutMs: number;
  readPhoto?: (imageKey: string) => Promise<Buffer | undefined>;
  /** Runs before every call but the first, and may refuse it. */
  beforeExtraCall?: () => Promise<void>;
};

/** The model as one turn sees it: every call shares a deadline that starts now. */
export function createAsk({ model, timeoutMs, readPhoto, beforeExtraCall }: Options): Ask {
  const deadline = AbortSignal.timeout(timeoutMs);
  let calls = 0;

  return async ({ format, system, chat }) => {
    calls += 1;
    if (calls > 1) await beforeExtraCall?.();
    const messages = await Promise.all(
      chat.map(async ({ role, text, imageKey }): Promise<ModelMessage> => {
        const jpeg = imageKey ? await readPhoto?.(imageKey) : undefined;
        return { role: role === 'child' ? 'user' : 'assistant', text, jpeg };
      })
    );

    try {
      deadline.throwIfAborted();
      const request = { format: { name: format.name, schema: format.schema }, system, messages };
      return readModelJson(await model.complete(request, deadline), format);
    } catch (error) {
      if (!deadline.aborted) throw error;
      throw new ApiError('tutor_timeout', `The model took more than ${timeoutMs} ms.`);
    }
  };
}

/** For a call that the turn can do without: its failure or refusal gives nothing. */
export async function ifAnswered<Json extends object>(call: Promise<Json | Flagged>) {
  try {
    const json = await call;
    return 'flag' in json ? undefined : json;
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}
