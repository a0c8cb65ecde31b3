import { limits } from '@sro/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhotos, type PhotoSource } from '@/services/photos/pickPhotos';
import { toJpeg } from '@/services/photos/toJpeg';
import { toast } from '@/utils/toast';
import { useAction } from './useAction';

export interface PhotoPicker {
  add: (source: PhotoSource, most: number) => void;
  busy: boolean;
  isCameraDenied: boolean;
}

const sizeLimits = { megabytes: limits.photoBytes / 2 ** 20, megapixels: limits.photoPixels / 1e6 };

/** Hands over what the person picks as small JPEGs, and says why of any file that it leaves out. */
export function usePhotoPicker(onPicked: (jpegUris: string[]) => Promise<unknown>): PhotoPicker {
  const { t } = useTranslation();
  const [isCameraDenied, setCameraDenied] = useState(false);
  const sayUnreadable = (): void => toast.error(t('photos.unreadable'));

  async function pick({ source, most }: { source: PhotoSource; most: number }): Promise<string[]> {
    // A browser's picker rejects when it is given a file of another kind.
    const picked = await pickPhotos(source, most).catch(sayUnreadable);
    setCameraDenied(picked === 'camera-denied');
    if (!picked || picked === 'camera-denied') return [];
    const jpegUris: string[] = [];
    // One at a time, since a decoded photo takes tens of megabytes.
    for (const { uri, fileSize = 0, width, height } of picked) {
      const isTooLarge = fileSize > limits.photoBytes || width * height > limits.photoPixels;
      if (isTooLarge) toast.error(t('photos.tooLarge', sizeLimits));
      else await toJpeg(uri).then((jpegUri) => jpegUris.push(jpegUri), sayUnreadable);
    }
    return jpegUris;
  }

  const { run, busy } = useAction(pick, { onDone: (jpegUris) => jpegUris.length > 0 && onPicked(jpegUris) });
  return { add: (source, most) => void run({ source, most }), busy, isCameraDenied };
}
