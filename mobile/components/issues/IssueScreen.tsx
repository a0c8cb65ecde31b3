import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { otherPartyName } from '@/components/orders/otherPartyName';
import { Dialog } from '@/components/ui/Dialog';
import type { HeaderProps } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useCloseIssueMutation, useIssueQuery } from '@/services/api/issues';
import { useAppSelector } from '@/store/hooks';
import { Composer } from './Composer';
import { Thread } from './Thread';

export function IssueScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const isConnected = useAppSelector((state) => state.socket.isConnected);
  const query = useIssueQuery(id);
  const issue = query.currentData;
  const [isClosing, setClosing] = useState(false);
  const [closeIssue] = useCloseIssueMutation();
  const { run, busy } = useAction(closeIssue, { onDone: () => setClosing(false) });

  const actions: NonNullable<HeaderProps['actions']>[number][] = [];
  if (issue?.orderId) {
    const label = t('orders.numbered', { number: issue.orderNumber });
    actions.push({ icon: 'receipt-outline', label, onPress: () => router.push(`/order/${issue.orderId}`) });
  }
  if (side === 'supplier' && issue?.status === 'open') {
    actions.push({ icon: 'checkmark-done', label: t('issues.close.action'), onPress: () => setClosing(true) });
  }

  return (
    <Screen
      section="issues"
      back
      scroll={false}
      title={issue?.subject ?? t('issues.title')}
      subtitle={issue && otherPartyName(issue, side)}
      actions={actions}
      toolbar={issue && !isConnected && <Notice tone="warning" message={t('issues.reconnecting')} />}
      footer={issue && <Composer issue={issue} />}
    >
      <QueryState query={query}>{() => <Thread issueId={id} />}</QueryState>
      <Dialog
        visible={isClosing}
        title={t('issues.close.title')}
        message={t('issues.close.message')}
        confirmLabel={t('issues.close.action')}
        busy={busy}
        onConfirm={() => void run(id)}
        onClose={() => setClosing(false)}
      />
    </Screen>
  );
}
