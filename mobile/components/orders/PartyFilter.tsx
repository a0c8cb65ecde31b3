import type { Link } from '@sro/domain/links/schemas';
import type { Side } from '@sro/domain/organizations/schemas';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { HeaderPill } from '@/components/ui/HeaderPill';
import { layouts } from '@/components/ui/layouts';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useMatches } from '@/hooks/useMatches';
import { useSession } from '@/hooks/useSession';
import { useAllLinksQuery } from '@/services/api/links';

interface Party {
  id: string;
  name: string;
  address: string;
}

/** Ended links count too, since their orders stay readable. */
function partiesOf(links: Link[], side: Side): Party[] {
  return links
    .flatMap(({ supplierId, supplier, outletId, outlet }): Party[] => {
      if (side === 'outlet') return [{ id: supplierId, ...supplier }];
      return outletId && outlet ? [{ id: outletId, ...outlet }] : [];
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}

const wordsOf = ({ name, address }: Party): string => `${name} ${address}`;

/** Narrows the orders to one outlet or supplier, out of what may be thousands. */
export function PartyFilter({ value, onChange }: { value?: string; onChange: (id?: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const query = useAllLinksQuery(undefined, { skip: !open && !value });
  const parties = useMemo(() => partiesOf(query.data ?? [], side), [query.data, side]);
  const matches = useMatches(parties, wordsOf, search);

  const icon = side === 'supplier' ? 'storefront-outline' : 'business-outline';
  const title = t(`orders.filters.${side}.choose`);
  const all = t(`orders.filters.${side}.all`);
  const name = value ? (parties.find(({ id }) => id === value)?.name ?? title) : all;

  function choose(id?: string): void {
    setOpen(false);
    setSearch('');
    onChange(id);
  }

  return (
    <View style={layouts.lead}>
      <HeaderPill
        icon={icon}
        label={name}
        accessibilityLabel={t(`orders.filters.${side}.chosen`, { name })}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)} scroll={false}>
        <View style={styles.search}>
          <SearchBox leads value={search} onChangeText={setSearch} placeholder={t(`orders.filters.${side}.find`)} />
        </View>
        <List
          variant="rows"
          items={matches}
          query={query}
          filtered={search !== ''}
          empty={{ icon, title: t(`orders.filters.${side}.none`) }}
          header={
            <Card rows>
              <Row title={all} selected={!value} onPress={() => choose()} />
            </Card>
          }
          renderItem={(party) => (
            <Row
              title={party.name}
              subtitle={party.address}
              selected={party.id === value}
              onPress={() => choose(party.id)}
            />
          )}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: 0 },
});
