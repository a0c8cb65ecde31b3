import type { Link } from '@sro/domain/links/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { sections } from '@/constants/sections';
import { useSession } from '@/hooks/useSession';
import { useLinkQuery } from '@/services/api/links';
import { EndLinkDialog } from './EndLinkDialog';
import { InviteCodeCard } from './InviteCodeCard';
import { LinkFormDialog } from './LinkFormDialog';
import { OutletCard } from './OutletCard';
import { ReleaseLinkDialog } from './ReleaseLinkDialog';

export function OutletScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLinkQuery(id);
  return (
    <Screen section="outlets" title={t('links.outlets.one')} back onRefresh={query.refetch}>
      <QueryState query={query}>
        {(link) => (
          <>
            <OutletCard link={link} />
            <Card rows>
              {link.outletId ? (
                <Row
                  icon={sections.orders.icon}
                  title={t('sections.orders')}
                  onPress={() => router.dismissTo({ pathname: '/orders', params: { outletId: link.outletId } })}
                />
              ) : null}
              <Row
                icon={sections.ledger.icon}
                title={t('sections.ledger')}
                onPress={() => router.push(`/balance/${id}`)}
              />
              {link.outletId ? (
                <Row
                  icon="trending-up-outline"
                  title={t('monitor.status.title')}
                  onPress={() => router.push(`/outlet-status/${link.outletId}`)}
                />
              ) : null}
            </Card>
            {isAdmin ? <LinkControls link={link} /> : <Notice message={t('links.outlets.adminsOnly')} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function LinkControls({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'edit' | 'release' | 'end'>();
  const close = (): void => setDialog(undefined);
  return (
    <>
      {link.status !== 'active' && <InviteCodeCard link={link} />}
      <Card rows>
        <Row icon="create-outline" title={t('links.form.edit')} onPress={() => setDialog('edit')} />
        {link.outlet && (
          <Row
            icon="swap-horizontal-outline"
            title={t('links.release.action')}
            subtitle={t('links.release.hint')}
            onPress={() => setDialog('release')}
          />
        )}
        {link.status !== 'ended' && (
          <Row danger icon="unlink-outline" title={t('links.end.action')} onPress={() => setDialog('end')} />
        )}
      </Card>
      {dialog === 'edit' && <LinkFormDialog link={link} onSaved={close} onClose={close} />}
      {dialog === 'release' && <ReleaseLinkDialog link={link} onClose={close} />}
      {dialog === 'end' && <EndLinkDialog id={link.id} name={link.name ?? ''} onClose={close} />}
    </>
  );
}
