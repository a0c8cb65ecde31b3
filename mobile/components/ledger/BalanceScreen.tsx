import type { LedgerLine } from '@sro/domain/ledger/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useLinkQuery } from '@/services/api/links';
import { LedgerList } from './LedgerList';
import { ReverseDialog } from './ReverseDialog';

/** One customer's ledger, as its supplier sees it. */
export function BalanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const { id: linkId } = useLocalSearchParams<{ id: string }>();
  const { currentData: link } = useLinkQuery(linkId);
  const [mistaken, setMistaken] = useState<LedgerLine>();
  const add = (): void => router.push({ pathname: '/ledger-entry', params: { linkId } });

  return (
    <Screen
      section="ledger"
      subtitle={link?.name ?? undefined}
      back
      scroll={false}
      footer={isAdmin && link && <Button icon="add" label={t('ledger.add')} onPress={add} />}
    >
      <LedgerList
        linkId={linkId}
        emptyHint={t(`ledger.emptyHint.${isAdmin ? 'admin' : 'staff'}`)}
        onReverse={isAdmin ? setMistaken : undefined}
      />
      {mistaken && <ReverseDialog entry={mistaken} onClose={() => setMistaken(undefined)} />}
    </Screen>
  );
}
