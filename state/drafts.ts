import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalPhoto, Photos } from '@/lib/services';

export type DraftPhoto = LocalPhoto & { id: string };

export type Draft = {
  /** The message's id: the same for a retry, which the server counts once, and new after an edit. */
  id: string;
  text: string;
  photo: DraftPhoto | null;
  dictated: boolean;
  editedAt: number;
  /** The session that was opened for this question, where a retry must go too. */
  sessionId?: string;
};

/** Whose draft it is, and the subject that it asks about or the chat that it answers. */
export type DraftPlace = { childId: string; screen: 'ask' | 'chat'; id: string };

type ByPlace = Partial<Record<string, Draft>>;

type Drafts = {
  drafts: ByPlace;
  /** Sent but not answered yet. The child can start on the next message meanwhile. */
  outgoing: ByPlace;
  /** Android may close the app while the camera is open. This says where the photo belongs. */
  awaitingPhoto: DraftPlace | null;
};

const KEPT_MS = 30 * 24 * 60 * 60 * 1000;

const useDrafts = create<Drafts>()(
  persist((): Drafts => ({ drafts: {}, outgoing: {}, awaitingPhoto: null }), {
    name: 'askling.drafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);

const keyOf = ({ childId, screen, id }: DraftPlace) => `${childId}/${screen}/${id}`;

function put(key: string, draft: Draft | undefined, sent: Draft | undefined) {
  useDrafts.setState(({ drafts, outgoing }) => ({
    drafts: { ...drafts, [key]: draft },
    outgoing: { ...outgoing, [key]: sent },
  }));
}

function read(key: string) {
  const { drafts, outgoing } = useDrafts.getState();
  return { key, draft: drafts[key], sent: outgoing[key] };
}

/** A message that came back goes in front of whatever was written since. */
function reunite(sent: Draft | undefined, draft: Draft | undefined): Draft | undefined {
  if (!sent || !draft) return sent ?? draft;
  return { ...draft, text: `${sent.text}\n${draft.text}`.trim(), photo: draft.photo ?? sent.photo };
}

/** Reads the saved drafts. Messages that the app was closed on become drafts again. */
export async function restoreDrafts() {
  await useDrafts.persist.rehydrate();
  const { drafts, outgoing } = useDrafts.getState();
  const kept = Object.keys({ ...drafts, ...outgoing })
    .map((key) => [key, reunite(outgoing[key], drafts[key])] as const)
    .filter(([, draft]) => draft && Date.now() - draft.editedAt < KEPT_MS);
  useDrafts.setState({ drafts: Object.fromEntries(kept), outgoing: {} });
}

export const getDraft = (place: DraftPlace) => read(keyOf(place)).draft;
export const useDraft = (place: DraftPlace) => useDrafts(({ drafts }) => drafts[keyOf(place)]);
export const useHoldsDraft = (place: DraftPlace, id: string | undefined) =>
  useDrafts(({ drafts }) => id !== undefined && drafts[keyOf(place)]?.id === id);
export const useOutgoing = (place: DraftPlace) =>
  useDrafts(({ outgoing }) => outgoing[keyOf(place)]);

export function editDraft(
  place: DraftPlace,
  changes: Partial<Pick<Draft, 'text' | 'photo' | 'dictated'>>
) {
  const { key, draft, sent } = read(keyOf(place));
  const { text = '', photo = null, dictated = false } = { ...draft, ...changes };
  const edited = { id: randomUUID(), text, photo, dictated, editedAt: Date.now() };
  put(key, text || photo ? edited : undefined, sent);
}

/** Empties the composer and hands its draft out, unless a message is on its way already. */
export function takeDraft(place: DraftPlace): Draft | undefined {
  const { key, draft, sent } = read(keyOf(place));
  if (sent) return undefined;
  put(key, undefined, draft);
  return draft;
}

export function noteSession(place: DraftPlace, sessionId: string) {
  const { key, draft, sent } = read(keyOf(place));
  put(key, draft, sent && { ...sent, sessionId });
}

export function settleOutgoing(place: DraftPlace, fate: 'delivered' | 'failed') {
  const { key, draft, sent } = read(keyOf(place));
  put(key, fate === 'failed' ? reunite(sent, draft) : draft, undefined);
}

function drop(photos: Photos, isDone: (key: string, draft: Draft) => boolean) {
  for (const [key, draft] of Object.entries(useDrafts.getState().drafts)) {
    if (!draft || !isDone(key, draft)) continue;
    put(key, undefined, read(key).sent);
    if (draft.photo) photos.discard(draft.photo);
  }
}

/** Drops the drafts that the server did store, although its reply never came. */
export const dropDelivered = (messageIds: string[], photos: Photos) =>
  drop(photos, (_key, { id }) => messageIds.includes(id));

export const forgetDraftsOf = (childIds: string[], photos: Photos) =>
  drop(photos, (key) => childIds.some((childId) => key.startsWith(`${childId}/`)));

export const getAwaitingPhoto = () => useDrafts.getState().awaitingPhoto;

/** Resolves once the note is saved. */
export async function setAwaitingPhoto(awaitingPhoto: DraftPlace | null) {
  await Promise.allSettled([useDrafts.setState({ awaitingPhoto })]);
}
