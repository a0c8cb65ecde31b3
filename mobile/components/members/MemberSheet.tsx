import type { Member } from '@sro/domain/members/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '@/services/api/members';
import { RoleChoice } from './RoleChoice';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = member;
  const [role, setRole] = useState(member.role);
  const [removing, setRemoving] = useState(false);
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();
  const update = useAction(updateMember, { success: t('common.saved'), onDone: onClose });
  const removal = useAction(removeMember, { success: t('staff.remove.done', { name }), onDone: onClose });

  if (removing) {
    return (
      <Dialog
        visible
        danger
        title={t('staff.remove.title', { name })}
        message={t('staff.remove.message')}
        confirmLabel={t('common.remove')}
        busy={removal.busy}
        onConfirm={() => removal.run(id)}
        onClose={() => setRemoving(false)}
      />
    );
  }

  const footer = (
    <>
      <Button label={t('common.save')} busy={update.busy} onPress={() => update.run({ id, role })} />
      <Button variant="outlined" danger label={t('staff.remove.action')} onPress={() => setRemoving(true)} />
    </>
  );
  return (
    <Sheet visible title={name} onClose={onClose} footer={footer}>
      <RoleChoice value={role} onChange={setRole} />
    </Sheet>
  );
}
