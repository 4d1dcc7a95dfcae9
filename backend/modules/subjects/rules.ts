import { LOCALES } from '../../../schemas/languages.ts';
import { MAX_CUSTOM_SUBJECTS } from '../../../schemas/limits.ts';
import { SUBJECT_NAMES, type Subject } from '../../../schemas/subjects.ts';
import { ApiError } from '../../errors.ts';

/** Two names that fold alike would look like one subject in the picker. */
const fold = (name: string) =>
  name
    .toLowerCase()
    .replace(/[’‘ʼ`´]/g, "'")
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

const namesOf = ({ key, name }: Subject) =>
  key ? LOCALES.map((locale) => SUBJECT_NAMES[locale][key]) : [name];

export function requireFreeName(name: string, others: Subject[]) {
  if (!others.flatMap(namesOf).map(fold).includes(fold(name))) return;
  throw new ApiError('invalid_input', 'The family already has a subject of this name.', {
    field: 'name',
    reason: 'subject_taken',
  });
}

export function requireRoomForOneMore(subjects: Subject[]) {
  if (subjects.filter(({ builtIn }) => !builtIn).length < MAX_CUSTOM_SUBJECTS) return;
  throw new ApiError('invalid_input', `A family adds at most ${MAX_CUSTOM_SUBJECTS} subjects.`, {
    reason: 'too_many_subjects',
  });
}

export function requireCustom(subject: Subject) {
  if (!subject.builtIn) return;
  throw new ApiError('invalid_input', 'A built-in subject can only be hidden.', {
    reason: 'subject_built_in',
  });
}

export function requireOneVisible(others: Subject[]) {
  if (others.some(({ hidden }) => !hidden)) return;
  throw new ApiError('invalid_input', 'One subject must stay visible.', {
    reason: 'last_visible_subject',
  });
}
