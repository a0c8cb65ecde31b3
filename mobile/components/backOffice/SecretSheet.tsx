import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButtons } from '@/components/sharing/ShareButtons';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

interface Props {
  title: string;
  label: string;
  secret: string;
  onClose: () => void;
}

/** Shows a key or a signing secret, the one time that it can be seen. */
export function SecretSheet({ title, label, secret, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={title} onClose={onClose} footer={<ShareButtons value={secret} message={secret} />}>
      <TextField label={label} value={secret} readOnly multiline selectTextOnFocus />
      <Notice tone="warning" message={t('backOffice.shownOnce')} />
    </Sheet>
  );
}
