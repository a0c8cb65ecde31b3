import type { Link } from '@sro/domain/links/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useReleaseLinkMutation } from '@/services/api/links';

export function ReleaseLinkDialog({ link, onClose }: { link: Link; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [releaseLink] = useReleaseLinkMutation();
  const { run, busy } = useAction(releaseLink, { success: t('links.release.done'), onDone: onClose });
  return (
    <Dialog
      visible
      danger
      title={t('links.release.title')}
      message={t('links.release.message', { outlet: link.outlet?.name ?? '', name: link.name ?? '' })}
      confirmLabel={t('links.release.confirm')}
      busy={busy}
      onConfirm={() => run(link.id)}
      onClose={onClose}
    />
  );
}
