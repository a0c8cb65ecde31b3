import type { Link } from '@sro/domain/links/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyCard } from '@/components/ui/PartyCard';
import { formatDate } from '@/utils/format';
import { LinkStatusPill } from './LinkStatusPill';

export function OutletCard({ link, onPress }: { link: Link; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, outlet } = link;
  const ownName = outlet?.name === name ? null : outlet?.name;
  return (
    <PartyCard
      name={name ?? ''}
      detail={outlet ? [ownName, outlet.address].filter(Boolean).join(' · ') : t('links.outlets.unclaimed')}
      logoUrl={outlet?.logoUrl}
      pill={<LinkStatusPill status={link.status} />}
      figures={[
        { label: t('links.outlets.added'), value: formatDate(link.createdAt) },
        { label: t('links.form.externalId'), value: link.externalId ?? t('links.outlets.none') },
      ]}
      onPress={onPress}
    />
  );
}
