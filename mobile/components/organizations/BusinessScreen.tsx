import type { Organization } from '@sro/domain/organizations/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { useUpdateOrganizationMutation } from '@/services/api/organizations';
import { BusinessFields } from './BusinessFields';
import { businessValues, TypedBusiness } from './businessForm';

export function BusinessScreen(): ReactElement | null {
  const { organization } = useSession();
  return organization && <BusinessEditor organization={organization} />;
}

function BusinessEditor({ organization }: { organization: Organization }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(TypedBusiness, businessValues(organization));
  const [updateOrganization] = useUpdateOrganizationMutation();
  const [uploading, setUploading] = useState(false);
  const { run, busy } = useAction(updateOrganization, {
    form,
    success: t('common.saved'),
    onDone: (saved) => form.reset(businessValues(saved)),
  });
  const save = form.handleSubmit(({ kind: _kind, ...details }) => run({ ...details, id: organization.id }));

  return (
    <Screen
      section="settings"
      title={t('settings.details')}
      back
      footer={<Button label={t('common.save')} busy={busy} disabled={uploading} onPress={() => void save()} />}
    >
      <Card>
        <BusinessFields form={form} onUploading={setUploading} />
      </Card>
      {organization.kind === 'supplier' && (
        <Card>
          <FormField
            control={form.control}
            name="minOrderTotal"
            label={t('settings.minOrderTotal')}
            hint={t('settings.minOrderHint')}
            inputMode="decimal"
          />
        </Card>
      )}
      <DiscardGuard when={form.formState.isDirty} />
    </Screen>
  );
}
