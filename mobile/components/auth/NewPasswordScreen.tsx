import { PasswordChange } from '@sro/domain/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useChangePasswordMutation } from '@/services/api/accounts';
import { useAppDispatch } from '@/store/hooks';
import { passwordResetClosed } from '@/store/sessionSlice';
import { AuthPage } from './AuthPage';
import { NewPasswordField } from './NewPasswordField';

/** Follows a sign-in by code, which is how a forgotten password is replaced. */
export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(PasswordChange, { password: '' });
  const [changePassword] = useChangePasswordMutation();
  const leave = (): void => void dispatch(passwordResetClosed());
  const { run, busy } = useAction(changePassword, { form, success: t('auth.passwordSaved'), onDone: leave });
  const submit = (): void => void form.handleSubmit(run)();

  return (
    <AuthPage icon="key-outline" title={t('auth.resetTitle')} subtitle={t('auth.resetSubtitle')}>
      <NewPasswordField control={form.control} name="password" onSubmit={submit} />
      <Button label={t('auth.savePassword')} busy={busy} onPress={submit} />
      <Button variant="text" label={t('auth.keepPassword')} onPress={leave} />
    </AuthPage>
  );
}
