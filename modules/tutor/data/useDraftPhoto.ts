import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/lib/i18n';
import { useServices, type LocalPhoto, type Photos, type PhotoSource } from '@/lib/services';
import {
  editDraft,
  getAwaitingPhoto,
  getDraft,
  setAwaitingPhoto,
  type DraftPlace,
} from '@/state/drafts';
import { useSignedInChild } from '@/state/sign-in';
import { showToast } from '@/state/toast';

export type PhotoProblem = `${PhotoSource}.denied` | 'photo.unavailable' | 'photo.failed';

function replacePhoto(photos: Photos, place: DraftPlace, photo: LocalPhoto | null) {
  const former = getDraft(place)?.photo;
  editDraft(place, { photo: photo && { ...photo, id: randomUUID() } });
  if (former) photos.discard(former);
}

export function useDraftPhoto(place: DraftPlace, report: (problem: PhotoProblem | null) => void) {
  const { photos } = useServices();

  async function pick(source: PhotoSource) {
    report(null);
    await setAwaitingPhoto(place);
    const result = await photos.pick(source);

    if (result.status === 'picked') replacePhoto(photos, place, result.photo);
    else if (result.status === 'denied') report(`${source}.denied`);
    else if (result.status !== 'cancelled') report(`photo.${result.status}`);
    await setAwaitingPhoto(null);
  }

  return { pick, remove: () => replacePhoto(photos, place, null) };
}

/** If the system closed the app while the camera was open, takes the child back to their draft. */
export function useInterruptedPhoto() {
  const { photos } = useServices();
  const router = useRouter();
  const childId = useSignedInChild()?.id;

  useEffect(() => {
    const place = getAwaitingPhoto();
    if (!place || place.childId !== childId) return;
    void setAwaitingPhoto(null);
    void photos.takePending().then((photo) => {
      if (photo) replacePhoto(photos, place, photo);
      else showToast(i18n.t('tutor:photo.lost'), 'error');
      router.navigate(`/child/${place.screen}/${place.id}`);
    });
  }, [childId, photos, router]);
}
