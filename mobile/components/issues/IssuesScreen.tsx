import { issueStatuses, type IssueStatus } from '@sro/domain/issues/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useIssuesInfiniteQuery } from '@/services/api/issues';
import { itemsOf } from '@/services/api/pagedList';
import { IssueCard } from './IssueCard';
import { NewIssueSheet } from './NewIssueSheet';

export function IssuesScreen(): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const params = useLocalSearchParams<{ status?: string }>();
  const status = issueStatuses.find((known) => known === params.status);
  const show = (next?: IssueStatus): void => router.setParams({ status: next });
  const query = useIssuesInfiniteQuery({ status, sort: 'activity' });
  const [isOpening, setOpening] = useState(false);
  const open = (): void => setOpening(true);
  const options = [undefined, ...issueStatuses].map((value) => ({
    value,
    label: t(value ? `issues.status.${value}` : 'common.all'),
  }));

  return (
    <Screen
      section="issues"
      back
      scroll={false}
      actions={[{ icon: 'add', label: t('issues.new.title'), onPress: open }]}
      toolbar={<Chips label={t('issues.statusFilter')} options={options} value={status} onChange={show} />}
    >
      <List
        query={query}
        items={itemsOf(query.currentData)}
        renderItem={(issue) => <IssueCard issue={issue} />}
        filtered={status !== undefined}
        onClearFilters={() => show()}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('issues.empty'),
          message: t(`issues.emptyHint.${side}`),
          action: { label: t('issues.open'), onPress: open },
        }}
      />
      {isOpening && <NewIssueSheet onClose={() => setOpening(false)} />}
    </Screen>
  );
}
