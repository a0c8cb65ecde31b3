import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAllProgramsQuery, useProgramQuery } from '@/services/api/programs';
import { OwnRegistration } from './OwnRegistration';
import { ProgramTerms } from './ProgramTerms';

export function OutletProgram({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const own = useProgramQuery(id);
  // Home keeps this list saved, so with no signal it may be newer than the program's own answer, or all that there is.
  const list = useAllProgramsQuery({ status: 'active' });
  const listed = list.currentData?.find((program) => program.id === id);
  const isListNewer = listed && (list.fulfilledTimeStamp ?? 0) > (own.fulfilledTimeStamp ?? 0);
  const query = isListNewer ? { ...own, currentData: listed, fulfilledTimeStamp: list.fulfilledTimeStamp } : own;

  return (
    <Screen
      section="programs"
      title={t('programs.one')}
      back
      footer={query.currentData && <OwnRegistration program={query.currentData} />}
      onRefresh={own.refetch}
    >
      <QueryState query={query}>{(program) => <ProgramTerms program={program} />}</QueryState>
    </Screen>
  );
}
