import { makeZip } from 'client-zip';
import { HOUR } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import { ApiError } from '../../errors.ts';
import { listChildren } from '../children/progress.ts';
import { spend, type RateLimit } from '../limits/rate-limit.ts';
import { listSubjects } from '../subjects/subjects.ts';
import { findTranscript } from '../transcripts/transcript.ts';
import { readFamily } from './families.ts';

const EXPORTS: RateLimit = { name: 'exports a family an hour', max: 10, windowMs: HOUR };

const jsonFile = (name: string, content: unknown) => ({
  name,
  input: `${JSON.stringify(content, null, 2)}\n`,
});

/** Each query names its columns, so that no hash, token or answer key can come along. */
async function readAccountFiles({ db, clock }: Deps, familyId: string) {
  const rows = <Row extends object>(sql: string) => db.all<Row>(sql, [familyId]);
  const [dates] = await rows(
    'SELECT createdAt, consentVersion, consentedAt FROM families WHERE id = ?'
  );
  const summaries = await rows<{ weekStart: string; perChild: string }>(
    'SELECT weekStart, perChild FROM weekly_summaries WHERE familyId = ? ORDER BY weekStart'
  );
  return [
    jsonFile('family.json', {
      ...(await readFamily(db, familyId, clock.now())),
      ...dates,
      signInMethods: await rows(
        'SELECT provider, account FROM identities JOIN parents USING (userId) WHERE familyId = ?'
      ),
      purchases: await rows(
        'SELECT platform, productId, status, expiresAt FROM purchases WHERE familyId = ?'
      ),
    }),
    jsonFile('children.json', await listChildren(db, familyId, clock.now())),
    jsonFile('subjects.json', await listSubjects(db, familyId)),
    jsonFile(
      'weekly-summaries.json',
      summaries.map((week) => ({ ...week, perChild: JSON.parse(week.perChild) as unknown }))
    ),
  ];
}

/** Read one at a time as the download proceeds. What is deleted meanwhile is left out. */
async function* readStudyFiles({ db, photos }: Deps, familyId: string) {
  const sessions = await db.all<{ id: string; startedAt: Date }>(
    'SELECT id, startedAt FROM sessions WHERE familyId = ? AND question IS NOT NULL ORDER BY startedAt',
    [familyId]
  );
  for (const { id, startedAt } of sessions) {
    const transcript = await findTranscript(db, { familyId, childId: null }, id);
    const day = startedAt.toISOString().slice(0, 10);
    if (transcript) yield jsonFile(`sessions/${day}-${id}.json`, transcript);
  }

  const uploads = await db.all<{ imageKey: string }>(
    'SELECT imageKey FROM photos p JOIN children c ON c.id = p.childId WHERE c.familyId = ?',
    [familyId]
  );
  for (const { imageKey } of uploads) {
    const jpeg = await photos.read(imageKey);
    if (jpeg) yield { name: `photos/${imageKey}.jpg`, input: jpeg };
  }
}

/** Everything that is stored about a family, as a zip stream. */
export async function exportFamily(deps: Deps, familyId: string) {
  await spend(deps, EXPORTS, familyId);
  const accountFiles = await readAccountFiles(deps, familyId);

  async function* files() {
    yield* accountFiles;
    try {
      yield* readStudyFiles(deps, familyId);
    } catch (err) {
      // The reply has begun, so no error handler sees this, and the HTTP server prints what is thrown.
      deps.log.warn({ err }, 'export broke off');
      throw new ApiError('unavailable', 'The export broke off.');
    }
  }
  return makeZip(files());
}
