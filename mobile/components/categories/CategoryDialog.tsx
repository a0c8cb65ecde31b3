import { NewCategory, type Category } from '@sro/domain/categories/schemas';
import type { Problem } from '@sro/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { FormField } from '@/components/ui/FormField';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateCategoryMutation, useUpdateCategoryMutation } from '@/services/api/categories';
import { errorText } from '@/utils/errorText';
import { newId } from '@/utils/newId';

interface Props {
  /** The one to rename. Without it, the dialog makes a new one. */
  category?: Category;
  onSaved: (category: Category) => void;
  onClose: () => void;
}

export function CategoryDialog({ category, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(NewCategory, { name: category?.name ?? '' });
  const outcome = {
    form,
    onDone: onSaved,
    onRefused: (problem: Problem) => {
      if (problem.code !== 'category-taken') return false;
      form.setError('name', { message: errorText(problem) });
      return true;
    },
  };
  const create = useAction(useCreateCategoryMutation()[0], outcome);
  const rename = useAction(useUpdateCategoryMutation()[0], outcome);
  const save = form.handleSubmit(({ name }) =>
    category ? rename.run({ id: category.id, name }) : create.run({ id: newId(), name }),
  );

  return (
    <Dialog
      visible
      title={t(category ? 'products.categories.rename' : 'products.categories.new')}
      confirmLabel={t('common.save')}
      busy={create.busy || rename.busy}
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('products.categories.name')}
        autoFocus
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
