import { linkStatuses, type Link, type LinkStatus } from '@sro/domain/links/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spreadsheetsAction } from '@/components/imports/spreadsheetsAction';
import { Chips } from '@/components/ui/Chips';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';
import { useSession } from '@/hooks/useSession';
import { useLinksInfiniteQuery } from '@/services/api/links';
import { itemsOf } from '@/services/api/pagedList';
import { LinkFormDialog } from './LinkFormDialog';
import { OutletCard } from './OutletCard';

function openOutlet({ id }: Link): void {
  router.push({ pathname: '/outlet/[id]', params: { id } });
}

export function OutletsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const { add } = useLocalSearchParams<{ add?: string }>();
  const [adding, setAdding] = useState(isAdmin && add !== undefined);
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<LinkStatus>();
  const q = useDebounced(search.trim());
  const query = useLinksInfiniteQuery({ q, status });
  const addAction = isAdmin ? { label: t('links.form.add'), onPress: () => setAdding(true) } : undefined;

  const toolbar = (
    <>
      <SearchBox value={search} onChangeText={setSearch} placeholder={t('links.outlets.search')} />
      <Chips
        label={t('links.outlets.status')}
        options={[
          { value: undefined, label: t('common.all') },
          ...linkStatuses.map((value) => ({ value, label: t(`links.status.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <Screen
      section="outlets"
      back
      scroll={false}
      toolbar={toolbar}
      actions={[spreadsheetsAction('outlets'), ...(addAction ? [{ icon: 'add' as const, ...addAction }] : [])]}
    >
      <List
        query={query}
        items={itemsOf(query.currentData)}
        renderItem={(link) => <OutletCard link={link} onPress={() => openOutlet(link)} />}
        filtered={q !== '' || status !== undefined}
        onClearFilters={() => {
          setSearch('');
          setStatus(undefined);
        }}
        empty={{
          icon: 'storefront-outline',
          title: t('links.outlets.empty'),
          message: t(isAdmin ? 'links.form.message' : 'links.outlets.adminsOnly'),
          action: addAction && { ...addAction, label: t('links.outlets.addFirst') },
        }}
      />
      {adding && (
        <LinkFormDialog
          onClose={() => setAdding(false)}
          onSaved={(link) => {
            setAdding(false);
            openOutlet(link);
          }}
        />
      )}
    </Screen>
  );
}
