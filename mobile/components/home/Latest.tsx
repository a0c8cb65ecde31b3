import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';

interface Props<Item> {
  title: string;
  query: ComponentProps<typeof QueryState>['query'];
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  onSeeAll: () => void;
  /** Without it, the group is left out while it has nothing. */
  empty?: Pick<ComponentProps<typeof Row>, 'icon' | 'title' | 'subtitle'>;
}

const SHOWN = 3;

/** The first few of a list, and the way to the rest. */
export function Latest<Item extends { id: string }>({
  title,
  query,
  items,
  renderItem,
  onSeeAll,
  empty,
}: Props<Item>): ReactElement | null {
  const { t } = useTranslation();
  if (!empty && items.length === 0) return null;
  return (
    <Group title={title}>
      <QueryState query={query} showsAge={false}>
        {() => (
          <>
            {empty && items.length === 0 && (
              <Card rows>
                <Row {...empty} />
              </Card>
            )}
            {items.slice(0, SHOWN).map((item) => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
            {items.length > SHOWN && (
              <Button
                variant="text"
                label={t('home.seeAll')}
                accessibilityLabel={t('home.seeAllOf', { title })}
                onPress={onSeeAll}
              />
            )}
          </>
        )}
      </QueryState>
    </Group>
  );
}
