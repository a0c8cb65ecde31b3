import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { holdPhoto, releasePhotos } from '@/services/photos/heldPhotos';
import { toast } from '@/utils/toast';
import { PhotoTiles, type PhotoFieldProps } from './PhotoTiles';

/** Holds each photo on the device, for a form that goes through the outbox. Give `value` to the work's `photos`. */
export function QueuedPhotoField({ onChange, ...field }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  // The form may change while a photo is being copied.
  const latest = useRef({ onChange, value: field.value });
  useEffect(() => {
    latest.current = { onChange, value: field.value };
  });

  const picker = usePhotoPicker(async (jpegUris) => {
    const results = await Promise.allSettled(jpegUris.map(holdPhoto));
    const urls = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    if (urls.length < results.length) toast.error(t('errors.storage'));
    latest.current.onChange([...latest.current.value, ...urls]);
  });

  function remove(url: string): void {
    onChange(field.value.filter((other) => other !== url));
    void releasePhotos([url]);
  }

  return <PhotoTiles {...field} isPrivate picker={picker} onRemove={remove} />;
}
