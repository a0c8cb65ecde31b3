import { InviteAcceptance } from '@sro/domain/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useZodForm } from '@/hooks/useZodForm';
import { NameField } from './NameField';
import { NewPasswordField } from './NewPasswordField';

interface Props {
  token: string;
  busy: boolean;
  onAccept: (acceptance: InviteAcceptance) => unknown;
}

export function FirstPasswordForm({ token, busy, onAccept }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(InviteAcceptance, { token, name: '', password: '' });
  const submit = (): void => void form.handleSubmit(onAccept)();
  return (
    <>
      <NameField control={form.control} name="name" onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField control={form.control} name="password" onSubmit={submit} />
      <Button label={t('auth.invite.join')} busy={busy} onPress={submit} />
    </>
  );
}
