import type { Link } from '@sro/domain/links/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { CartPill } from '@/components/cart/CartPill';
import { Screen } from '@/components/ui/Screen';
import { selectCart } from '@/store/carts';
import { useAppSelector } from '@/store/hooks';
import { CatalogueList } from './CatalogueList';
import { SupplierPicker } from './SupplierPicker';

interface Props {
  link: Link;
  links: Link[];
}

/** Apart from the screen, so that a change to a cart does not draw the list again. */
function PickerWithCarts({ link, links }: Props): ReactElement {
  const { t } = useTranslation();
  const counts = useAppSelector(
    (state) => links.map(({ supplierId }) => selectCart(state, supplierId).lines.length),
    shallowEqual,
  );

  function noteOf(each: Link): string | undefined {
    const count = counts[links.indexOf(each)];
    return count ? t('cart.count', { count }) : undefined;
  }
  return <SupplierPicker link={link} links={links} noteOf={noteOf} />;
}

export function SupplierCatalogue({ link, links }: Props): ReactElement {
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
      headerContent={<PickerWithCarts link={link} links={links} />}
    >
      <CatalogueList link={link} />
      <CartPill link={link} />
    </Screen>
  );
}
