import type { Link } from '@sro/domain/links/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { HeaderPill } from '@/components/ui/HeaderPill';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface Props {
  link: Link;
  links: Link[];
  /** What tells the suppliers apart on this screen, such as a filled cart. */
  noteOf: (link: Link) => string | undefined;
}

export function SupplierPicker({ link, links, noteOf }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = links.map((each) => ({
    value: each.supplierId,
    label: each.supplier.name,
    subtitle: noteOf(each),
    left: <Avatar name={each.supplier.name} url={each.supplier.logoUrl} />,
  }));

  function linkAnother(): void {
    setOpen(false);
    router.push('/suppliers?add=1');
  }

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
        footer={<Button variant="text" icon="add" label={t('catalogue.linkSupplier')} onPress={linkAnother} />}
      />
    </>
  );
}
