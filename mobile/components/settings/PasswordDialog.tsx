import { PasswordChange } from '@sro/domain/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldProps } from '@/components/auth/fieldProps';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { useChangePasswordMutation } from '@/services/api/accounts';

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mayResetPassword } = useSession();
  const form = useZodForm(PasswordChange, { password: '', currentPassword: mayResetPassword ? undefined : '' });
  const [changePassword] = useChangePasswordMutation();
  const { run, busy } = useAction(changePassword, { form, success: t('settings.password.done'), onDone: onClose });
  const save = (): void => void form.handleSubmit((change) => run(change))();
  return (
    <Dialog
      visible
      title={t('settings.password.title')}
      message={t('settings.password.message')}
      confirmLabel={t('common.save')}
      busy={busy}
      onConfirm={save}
      onClose={onClose}
    >
      {!mayResetPassword && (
        <FormField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          {...fieldProps.password}
          {...fieldProps.next}
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <NewPasswordField control={form.control} name="password" onSubmit={save} />
    </Dialog>
  );
}
