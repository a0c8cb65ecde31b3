import type { ProgramRegistration } from '@sro/domain/programs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/ui/Group';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { itemsOf } from '@/services/api/pagedList';
import { usePendingRegistrationsInfiniteQuery, useProgramQuery } from '@/services/api/programs';
import { RegistrationCard } from './RegistrationCard';

function Pending({ registration }: { registration: ProgramRegistration }): ReactElement {
  const query = useProgramQuery(registration.programId);
  return (
    <QueryState query={query}>
      {(program) => (
        <Group title={program.title}>
          <RegistrationCard program={program} registration={registration} />
        </Group>
      )}
    </QueryState>
  );
}

export function PendingRegistrationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingRegistrationsInfiniteQuery();
  return (
    <Screen section="programs" title={t('programs.registrations')} back scroll={false}>
      <List
        query={query}
        items={itemsOf(query.currentData)}
        renderItem={(registration) => <Pending registration={registration} />}
        empty={{ icon: 'people-outline', title: t('home.noPending'), message: t('programs.noRegistrationsHint') }}
      />
    </Screen>
  );
}
