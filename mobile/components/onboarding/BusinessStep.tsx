import { sideOf } from '@sro/domain/organizations/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/AuthPage';
import { BusinessFields } from '@/components/organizations/BusinessFields';
import type { BusinessForm } from '@/components/organizations/businessForm';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useCreateOrganizationMutation } from '@/services/api/organizations';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/session';
import { newId } from '@/utils/newId';
import { kindIcons } from './KindStep';

export function BusinessStep({ form, onBack }: { form: BusinessForm; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const kind = form.getValues('kind');
  const [createOrganization] = useCreateOrganizationMutation();
  const [uploading, setUploading] = useState(false);
  const { run, busy } = useAction(createOrganization, {
    form,
    onDone: async ({ accessToken, refreshToken }) => {
      await dispatch(signIn({ accessToken, refreshToken }));
      if (sideOf(kind) === 'outlet') router.push('/first-supplier');
    },
  });
  const create = form.handleSubmit((business) => run({ ...business, id }));

  return (
    <AuthPage
      color={colors.green}
      icon={kindIcons[kind]}
      title={t(`onboarding.kinds.${kind}.title`)}
      subtitle={t(`onboarding.seenBy.${sideOf(kind)}`)}
    >
      <BusinessFields form={form} onUploading={setUploading} />
      <Button label={t('onboarding.create')} busy={busy} disabled={uploading} onPress={() => void create()} />
      <Button variant="text" label={t('common.back')} disabled={busy} onPress={onBack} />
    </AuthPage>
  );
}
