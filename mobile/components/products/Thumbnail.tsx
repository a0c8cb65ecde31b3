import { thumbnailUrl } from '@sro/domain/uploads/schemas';
import { memo, type ReactElement } from 'react';
import { Picture } from '@/components/ui/Picture';

export const Thumbnail = memo(function Thumbnail({ url }: { url: string | undefined }): ReactElement {
  return <Picture url={url && thumbnailUrl(url)} size={56} icon="cube-outline" />;
});
