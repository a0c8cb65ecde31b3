import { mayManage, type Invite } from '@sro/domain/members/schemas';
import { isPast } from 'date-fns/isPast';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { LoadError } from '@/components/ui/LoadError';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useInvitesInfiniteQuery, useWithdrawInviteMutation } from '@/services/api/members';
import { itemsOf } from '@/services/api/pagedList';
import { formatDate } from '@/utils/format';

/** Invitations that nobody has accepted yet. Draws nothing when there are none. */
export function OpenInvites(): ReactElement | null {
  const { t } = useTranslation();
  const { role: own } = useSession();
  const query = useInvitesInfiniteQuery();
  const invites = itemsOf(query.data);
  const [chosen, setChosen] = useState<Invite>();
  const close = (): void => setChosen(undefined);
  const [withdrawInvite] = useWithdrawInviteMutation();
  const { run, busy } = useAction(withdrawInvite, { success: t('staff.withdraw.done'), onDone: close });
  if (invites.length === 0 && !query.error) return null;

  function inviteRow(invite: Invite): ReactElement {
    const { id, identifier, role, expiresAt } = invite;
    const terms = { role: t(`staff.roles.${role}`), date: formatDate(expiresAt) };
    const label = t('staff.withdraw.action', { identifier });
    return (
      <Row
        key={id}
        icon="mail-outline"
        title={identifier}
        subtitle={t(isPast(expiresAt) ? 'staff.invite.expired' : 'staff.invite.open', terms)}
        right={
          mayManage(own, role) && <IconButton icon="trash-outline" label={label} onPress={() => setChosen(invite)} />
        }
      />
    );
  }

  return (
    <Group title={t('staff.invitations')}>
      {query.error ? (
        <LoadError error={query.error} onRetry={query.refetch} />
      ) : (
        <Card rows>{invites.map(inviteRow)}</Card>
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('staff.moreInvitations')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {chosen && (
        <Dialog
          visible
          danger
          title={t('staff.withdraw.title')}
          message={t('staff.withdraw.message', { identifier: chosen.identifier })}
          confirmLabel={t('staff.withdraw.confirm')}
          busy={busy}
          onConfirm={() => run(chosen.id)}
          onClose={close}
        />
      )}
    </Group>
  );
}
