import type { IssuedInvite } from '@sro/domain/members/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButtons } from '@/components/sharing/ShareButtons';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/hooks/useSession';
import { formatDate } from '@/utils/format';

export function IssuedInviteSheet({ invite, onClose }: { invite: IssuedInvite; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organization } = useSession();
  const { link, identifier, expiresAt } = invite;
  const message = t('staff.invite.message', { business: organization?.name ?? '', link });
  return (
    <Sheet
      visible
      title={t('staff.invite.ready')}
      onClose={onClose}
      footer={<ShareButtons value={link} message={message} />}
    >
      <Text>{t('staff.invite.send', { identifier, date: formatDate(expiresAt) })}</Text>
      <TextField label={t('staff.invite.link')} value={link} readOnly selectTextOnFocus />
      <Notice message={t('staff.invite.shownOnce')} />
    </Sheet>
  );
}
