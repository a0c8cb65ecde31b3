import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useUpdateLinkMutation } from '@/services/api/links';

interface Props {
  id: string;
  /** The other side. */
  name: string;
  onClose: () => void;
}

export function EndLinkDialog({ id, name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const [updateLink] = useUpdateLinkMutation();
  const { run, busy } = useAction(updateLink, { success: t('links.end.done'), onDone: onClose });
  return (
    <Dialog
      visible
      danger
      title={t('links.end.title', { name })}
      message={t(`links.end.message.${side}`)}
      confirmLabel={t('links.end.action')}
      busy={busy}
      onConfirm={() => run({ id, status: 'ended' })}
      onClose={onClose}
    />
  );
}
