import type { Category } from '@sro/domain/categories/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCategoriesQuery, useDeleteCategoryMutation, useReorderCategoriesMutation } from '@/services/api/categories';
import { CategoryDialog } from './CategoryDialog';

type Task = { kind: 'name'; category?: Category } | { kind: 'delete'; category: Category };

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const [task, setTask] = useState<Task | null>(null);
  const close = (): void => setTask(null);
  const query = useCategoriesQuery();
  const categories = query.data ?? [];
  const reorder = useAction(useReorderCategoriesMutation()[0]);
  const remove = useAction(useDeleteCategoryMutation()[0], { onDone: close });
  const create = { label: t('products.categories.new'), onPress: () => setTask({ kind: 'name' }) };

  function moveUp(category: Category, index: number): void {
    const order = categories.filter(({ id }) => id !== category.id);
    order.splice(index - 1, 0, category);
    void reorder.run(order);
  }

  return (
    <Screen section="categories" back scroll={false} actions={[{ icon: 'add', ...create }]}>
      <List
        variant="rows"
        items={categories}
        query={query}
        header={categories.length > 0 && <Text variant="secondary">{t('products.categories.hint')}</Text>}
        empty={{
          icon: 'pricetags-outline',
          title: t('products.categories.empty'),
          message: t('products.categories.emptyHint'),
          action: create,
        }}
        renderItem={(category, index) => (
          <Row
            title={category.name}
            right={
              <>
                <IconButton
                  icon="arrow-up"
                  label={t('products.categories.moveUp', { name: category.name })}
                  disabled={index === 0 || reorder.busy || query.isFetching}
                  onPress={() => moveUp(category, index)}
                />
                <IconButton
                  icon="create-outline"
                  label={t('products.categories.renameNamed', { name: category.name })}
                  onPress={() => setTask({ kind: 'name', category })}
                />
                <IconButton
                  icon="trash-outline"
                  label={t('products.categories.deleteNamed', { name: category.name })}
                  onPress={() => setTask({ kind: 'delete', category })}
                />
              </>
            }
          />
        )}
      />
      {task?.kind === 'name' && <CategoryDialog category={task.category} onSaved={close} onClose={close} />}
      {task?.kind === 'delete' && (
        <Dialog
          visible
          title={t('products.categories.deleteTitle', { name: task.category.name })}
          message={t('products.categories.deleteMessage')}
          confirmLabel={t('common.delete')}
          danger
          busy={remove.busy}
          onConfirm={() => void remove.run(task.category.id)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
