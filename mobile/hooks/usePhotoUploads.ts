import type { UploadPurpose } from '@sro/domain/uploads/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadPhoto } from '@/services/api/uploadPhoto';
import { pickPhotos, type PhotoSource } from '@/services/photos/pickPhotos';
import { toJpeg } from '@/services/photos/toJpeg';
import { errorText } from '@/utils/errorText';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';
import { useAction } from './useAction';

interface LocalPhoto {
  id: string;
  uri: string;
}

interface PhotoUploads {
  add: (source: PhotoSource, most: number) => void;
  busy: boolean;
  isCameraDenied: boolean;
  /** Photos that are kept for another try, since one from the camera exists nowhere else. */
  unsentCount: number;
  retry: () => void;
  discard: () => void;
}

export function usePhotoUploads(purpose: UploadPurpose, onUploaded: (urls: string[]) => void): PhotoUploads {
  const { t } = useTranslation();
  const [isCameraDenied, setCameraDenied] = useState(false);
  const [unsent, setUnsent] = useState<LocalPhoto[]>([]);

  const upload = useAction(
    (photos: LocalPhoto[]) => Promise.allSettled(photos.map(({ id, uri }) => uploadPhoto(uri, { id, purpose }))),
    {
      onDone: (results, photos) => {
        const urls = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value.url] : []));
        if (urls.length > 0) onUploaded(urls);
        setUnsent(photos.filter((_, index) => results[index]?.status === 'rejected'));
        const failure = results.find((result) => result.status === 'rejected');
        if (failure) toast.error(errorText(failure.reason));
      },
    },
  );

  const pick = useAction(async ({ source, most }: { source: PhotoSource; most: number }) => {
    const picked = await pickPhotos(source, most);
    setCameraDenied(picked === 'camera-denied');
    if (picked === 'camera-denied') return;
    const photos: LocalPhoto[] = [];
    // One at a time, since a decoded photo takes tens of megabytes.
    for (const original of picked) {
      await toJpeg(original).then(
        (uri) => photos.push({ id: newId(), uri }),
        () => toast.error(t('photos.unreadable')),
      );
    }
    await upload.run(photos);
  });

  return {
    add: (source, most) => void pick.run({ source, most }),
    busy: pick.busy || upload.busy,
    isCameraDenied,
    unsentCount: unsent.length,
    retry: () => void upload.run(unsent),
    discard: () => setUnsent([]),
  };
}
