import { NewInvite } from '@sro/domain/members/schemas';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateInviteMutation } from '@/services/api/members';
import { deviceCountry } from '@/utils/deviceCountry';
import { newId } from '@/utils/newId';
import { IssuedInviteSheet } from './IssuedInviteSheet';
import { RoleChoice } from './RoleChoice';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const form = useZodForm(NewInvite, { identifier: '', role: 'staff' });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const [createInvite, { data: issued }] = useCreateInviteMutation();
  const { run, busy } = useAction(createInvite, { form });
  const send = form.handleSubmit((invite) => run({ ...invite, id, country: deviceCountry() }));

  if (issued) return <IssuedInviteSheet invite={issued} onClose={onClose} />;
  return (
    <Sheet
      visible
      dropsText
      title={t('staff.invite.title')}
      onClose={onClose}
      footer={<Button label={t('staff.invite.create')} busy={busy} onPress={() => void send()} />}
    >
      <FormField
        control={form.control}
        name="identifier"
        label={t('staff.invite.identifier')}
        hint={t('staff.invite.identifierHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
      />
      <RoleChoice value={role.value} onChange={role.onChange} />
    </Sheet>
  );
}
