import { mayManage, type Member } from '@sro/domain/members/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { PartyCard } from '@/components/ui/PartyCard';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useMembersInfiniteQuery } from '@/services/api/members';
import { itemsOf } from '@/services/api/pagedList';
import { formatDate } from '@/utils/format';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { OpenInvites } from './OpenInvites';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, role, isAdmin } = useSession();
  const query = useMembersInfiniteQuery();
  const [inviting, setInviting] = useState(false);
  const [managed, setManaged] = useState<Member>();
  const inviteAction = {
    icon: 'person-add-outline',
    label: t('staff.invite.title'),
    onPress: () => setInviting(true),
  } as const;

  function memberCard(member: Member): ReactElement {
    const { name } = member;
    return (
      <PartyCard
        name={name}
        detail={member.identifier}
        pill={member.id === user?.id && <Pill label={t('staff.you')} tone="progress" />}
        figures={[
          { label: t('staff.role'), value: t(`staff.roles.${member.role}`) },
          { label: t('staff.joined'), value: formatDate(member.createdAt) },
        ]}
        action={
          mayManage(role, member.role) && (
            <Button
              variant="text"
              label={t('staff.manage')}
              accessibilityLabel={t('staff.manageMember', { name })}
              onPress={() => setManaged(member)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen section="staff" back scroll={false} actions={isAdmin ? [inviteAction] : []}>
      <List
        query={query}
        items={itemsOf(query.data)}
        renderItem={memberCard}
        empty={{ icon: 'people-outline', title: t('staff.empty') }}
        footer={query.data && (isAdmin ? <OpenInvites /> : <Notice message={t('staff.adminsOnly')} />)}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {managed && <MemberSheet member={managed} onClose={() => setManaged(undefined)} />}
    </Screen>
  );
}
