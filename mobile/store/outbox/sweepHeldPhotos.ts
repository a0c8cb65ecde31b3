import { sweepPhotos } from '@/services/photos/heldPhotos';
import { loadPersonalSlices } from '../savedState';
import type { AppThunk } from '../store';

/** A held photo is needed for as long as a draft or a queued item names it. Never rejects. */
export function sweepHeldPhotos(personId: string): AppThunk<Promise<void>> {
  return () =>
    loadPersonalSlices(personId)
      .then((slices) => {
        const saved = JSON.stringify(slices);
        return sweepPhotos(personId, (url) => saved.includes(url));
      })
      .catch(() => undefined);
}
