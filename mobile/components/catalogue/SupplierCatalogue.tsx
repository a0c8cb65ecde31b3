import type { Link } from '@sro/domain/links/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartPill } from '@/components/cart/CartPill';
import { Screen } from '@/components/ui/Screen';
import { CatalogueList } from './CatalogueList';
import { SupplierPicker } from './SupplierPicker';

export function SupplierCatalogue({ link, links }: { link: Link; links: Link[] }): ReactElement {
  const { t } = useTranslation();
  const { supplierId } = link;

  return (
    <Screen
      section="catalogue"
      actions={[
        {
          icon: 'star-outline',
          label: t('reorder.usual'),
          onPress: () => router.push({ pathname: '/usual-items', params: { supplierId } }),
        },
      ]}
      scroll={false}
      headerContent={<SupplierPicker link={link} links={links} />}
    >
      <CatalogueList link={link} />
      <CartPill link={link} />
    </Screen>
  );
}
