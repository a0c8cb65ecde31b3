import { AccountDeletion } from '@sro/domain/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldProps } from '@/components/auth/fieldProps';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteAccount } from '@/store/deleteAccount';
import { useAppDispatch } from '@/store/hooks';

/** The server says when the business would close too, and the dialog then asks again. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { organization } = useSession();
  const [closeOrganization, setClosing] = useState(false);
  const form = useZodForm(AccountDeletion, { currentPassword: '' });
  const { run, busy } = useAction((input: AccountDeletion) => dispatch(deleteAccount(input)), {
    form,
    success: t('settings.deletion.done'),
    onRefused: ({ code }) => {
      if (code === 'last-owner') setClosing(true);
      return code === 'last-owner';
    },
  });
  const confirm = (): void => void form.handleSubmit((input) => run({ ...input, closeOrganization }))();

  return (
    <Dialog
      visible
      danger
      keepsText
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmLabel={t(closeOrganization ? 'settings.deletion.closeToo' : 'settings.deletion.action')}
      busy={busy}
      onConfirm={confirm}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        {...fieldProps.password}
        onSubmitEditing={closeOrganization ? undefined : confirm}
      />
      {closeOrganization && (
        <Notice tone="danger" message={t('settings.deletion.soleOwner', { name: organization?.name })} />
      )}
    </Dialog>
  );
}
