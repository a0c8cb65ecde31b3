import type { UploadPurpose } from '@sro/domain/uploads/schemas';
import { useState } from 'react';
import { uploadPhoto } from '@/services/api/uploadPhoto';
import { errorText } from '@/utils/errorText';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';
import { useAction } from './useAction';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';

interface LocalPhoto {
  id: string;
  uri: string;
}

interface PhotoUploads extends PhotoPicker {
  /** Photos that are kept for another try, since one from the camera exists nowhere else. */
  unsentCount: number;
  retry: () => void;
  discard: () => void;
}

export function usePhotoUploads(purpose: UploadPurpose, onUploaded: (urls: string[]) => void): PhotoUploads {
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

  const picker = usePhotoPicker((uris) => upload.run(uris.map((uri) => ({ id: newId(), uri }))));

  return {
    ...picker,
    busy: picker.busy || upload.busy,
    unsentCount: unsent.length,
    retry: () => void upload.run(unsent),
    discard: () => setUnsent([]),
  };
}
