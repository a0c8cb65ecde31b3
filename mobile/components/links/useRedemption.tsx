import { Redemption } from '@sro/domain/links/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useRedeemCodeMutation } from '@/services/api/links';
import { errorText } from '@/utils/errorText';
import { toast } from '@/utils/toast';

interface RedemptionForm {
  field: ReactElement;
  submit: () => void;
  busy: boolean;
}

/** The invite code's field and its sending, for a page or a dialog to lay out. */
export function useRedemption(onLinked: () => void): RedemptionForm {
  const { t } = useTranslation();
  const form = useZodForm(Redemption, { inviteCode: '' });
  const [redeemCode] = useRedeemCodeMutation();
  const { run, busy } = useAction(redeemCode, {
    onDone: (link) => {
      toast.success(t('links.redeem.done', { name: link.supplier.name }));
      onLinked();
    },
    onRefused: (problem) => {
      form.setError('inviteCode', { message: errorText(problem) });
      return true;
    },
  });
  const submit = (): void => void form.handleSubmit((redemption) => run(redemption))();

  const field = (
    <FormField
      control={form.control}
      name="inviteCode"
      label={t('links.code.title')}
      icon="key-outline"
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={submit}
    />
  );
  return { field, submit, busy };
}
