import { ProfilePatch } from '@sro/domain/accounts/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useUpdateMeMutation } from '@/services/api/accounts';

export function ProfileDialog({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(ProfilePatch, { name });
  const [updateMe] = useUpdateMeMutation();
  const { run, busy } = useAction(updateMe, { form, success: t('common.saved'), onDone: onClose });
  const save = (): void => void form.handleSubmit((profile) => run(profile))();
  return (
    <Dialog
      visible
      title={t('settings.profile')}
      confirmLabel={t('common.save')}
      busy={busy}
      onConfirm={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('settings.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
