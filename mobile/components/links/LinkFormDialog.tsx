import { NewLink, type Link } from '@sro/domain/links/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateLinkMutation, useUpdateLinkMutation } from '@/services/api/links';
import { newId } from '@/utils/newId';

const TypedLink = z
  .object({ name: z.string(), externalId: z.string().trim() })
  .transform(({ name, externalId }): z.input<typeof NewLink> => ({ name, externalId: externalId || undefined }))
  .pipe(NewLink);

interface Props {
  /** The link to edit. Without one, a new link is made. */
  link?: Link;
  onSaved: (link: Link) => void;
  onClose: () => void;
}

export function LinkFormDialog({ link, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => link?.id ?? newId());
  const form = useZodForm(TypedLink, { name: link?.name ?? '', externalId: link?.externalId ?? '' });
  const [createLink] = useCreateLinkMutation();
  const [updateLink] = useUpdateLinkMutation();
  const creation = useAction(createLink, { form, onDone: onSaved });
  const update = useAction(updateLink, { form, onDone: onSaved, success: t('common.saved') });
  const save = form.handleSubmit(({ name, externalId }) =>
    link ? update.run({ id, name, externalId: externalId ?? null }) : creation.run({ id, name, externalId }),
  );

  return (
    <Dialog
      visible
      title={t(link ? 'links.form.edit' : 'links.form.add')}
      message={link ? undefined : t('links.form.message')}
      confirmLabel={t(link ? 'common.save' : 'links.form.create')}
      busy={creation.busy || update.busy}
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('links.form.name')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('externalId')}
      />
      <FormField
        control={form.control}
        name="externalId"
        label={t('links.form.externalId')}
        hint={t('links.form.externalIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
