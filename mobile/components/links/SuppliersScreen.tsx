import type { Link } from '@sro/domain/links/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { PartyCard } from '@/components/ui/PartyCard';
import { Screen } from '@/components/ui/Screen';
import { useLinksInfiniteQuery } from '@/services/api/links';
import { itemsOf } from '@/services/api/pagedList';
import { EndLinkDialog } from './EndLinkDialog';
import { LinkStatusPill } from './LinkStatusPill';
import { RedeemDialog } from './RedeemDialog';

export function SuppliersScreen(): ReactElement {
  const { t } = useTranslation();
  const { add } = useLocalSearchParams<{ add?: string }>();
  const [adding, setAdding] = useState(add !== undefined);
  const [ending, setEnding] = useState<Link>();
  const query = useLinksInfiniteQuery({});
  const addAction = { label: t('links.redeem.title'), onPress: () => setAdding(true) };

  function supplierCard(link: Link): ReactElement {
    const { name, address, logoUrl, currency } = link.supplier;
    return (
      <PartyCard
        name={name}
        detail={link.status === 'ended' ? t('links.suppliers.endedHint') : address}
        logoUrl={logoUrl}
        pill={<LinkStatusPill status={link.status} />}
        figures={[{ label: t('links.suppliers.currency'), value: currency }]}
        action={
          link.status === 'active' && (
            <>
              <Button
                variant="text"
                danger
                label={t('links.end.action')}
                accessibilityLabel={t('links.end.actionFor', { name })}
                onPress={() => setEnding(link)}
              />
              <IconButton
                variant="filled"
                icon="cart-outline"
                label={t('home.orderFrom', { name })}
                onPress={() => router.dismissTo({ pathname: '/catalogue', params: { supplierId: link.supplierId } })}
              />
            </>
          )
        }
      />
    );
  }

  return (
    <Screen section="suppliers" back scroll={false} actions={[{ icon: 'add', ...addAction }]}>
      <List
        query={query}
        items={itemsOf(query.currentData)}
        renderItem={supplierCard}
        empty={{
          icon: 'business-outline',
          title: t('links.suppliers.empty'),
          message: t('links.redeem.message'),
          action: { ...addAction, label: t('links.suppliers.enterCode') },
        }}
      />
      {adding && <RedeemDialog onClose={() => setAdding(false)} />}
      {ending && <EndLinkDialog id={ending.id} name={ending.supplier.name} onClose={() => setEnding(undefined)} />}
    </Screen>
  );
}
