import type { Link } from '@sro/domain/links/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Avatar } from '@/components/ui/Avatar';
import { HeaderPill } from '@/components/ui/HeaderPill';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { selectCart } from '@/store/carts';
import { useAppSelector } from '@/store/hooks';

export function SupplierPicker({ link, links }: { link: Link; links: Link[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const counts = useAppSelector(
    (state) => links.map(({ supplierId }) => selectCart(state, supplierId).lines.length),
    shallowEqual,
  );
  const options = links.map(({ supplierId, supplier }, index) => {
    const count = counts[index];
    return {
      value: supplierId,
      label: supplier.name,
      subtitle: count ? t('cart.count', { count }) : undefined,
      left: <Avatar name={supplier.name} url={supplier.logoUrl} />,
    };
  });

  return (
    <>
      <HeaderPill
        icon="business-outline"
        label={link.supplier.name}
        accessibilityLabel={t('catalogue.supplier', { name: link.supplier.name })}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={t('catalogue.chooseSupplier')}
        options={options}
        value={link.supplierId}
        onChange={(supplierId) => router.setParams({ supplierId })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
