import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';
import { useLinksInfiniteQuery } from '@/services/api/links';
import { itemsOf } from '@/services/api/pagedList';

export function OutletStep({ onChoose }: { onChoose: (outlet: { id: string; name: string }) => void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = useLinksInfiniteQuery({ status: 'active', q });
  const outlets = itemsOf(query.currentData).flatMap(({ outletId, outlet }) =>
    outletId && outlet ? [{ id: outletId, ...outlet }] : [],
  );

  return (
    <Screen
      section="orders"
      title={t('phonedOrder.title')}
      subtitle={t('phonedOrder.whose')}
      back
      scroll={false}
      toolbar={<SearchBox leads value={search} onChangeText={setSearch} placeholder={t('phonedOrder.findOutlet')} />}
    >
      <List
        variant="rows"
        items={outlets}
        query={query}
        filtered={q !== ''}
        empty={{
          icon: 'storefront-outline',
          title: t('phonedOrder.noOutlets'),
          message: t('phonedOrder.noOutletsHint'),
        }}
        renderItem={(outlet) => (
          <Row
            title={outlet.name}
            subtitle={outlet.address}
            left={<Avatar name={outlet.name} url={outlet.logoUrl} />}
            onPress={() => onChoose(outlet)}
          />
        )}
      />
    </Screen>
  );
}
