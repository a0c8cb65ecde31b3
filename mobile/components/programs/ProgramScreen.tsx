import type { Program } from '@sro/domain/programs/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { itemsOf } from '@/services/api/pagedList';
import { useProgramQuery, useRegistrationsInfiniteQuery } from '@/services/api/programs';
import { OutletProgram } from './OutletProgram';
import { ProgramTerms } from './ProgramTerms';
import { RegistrationCard } from './RegistrationCard';

export function ProgramScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSession().side === 'outlet' ? <OutletProgram id={id} /> : <SupplierProgram id={id} />;
}

function SupplierProgram({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useProgramQuery(id);
  const edit = (): void => router.push({ pathname: '/program-editor', params: { id } });
  return (
    <Screen
      section="programs"
      title={t('programs.one')}
      back
      scroll={false}
      actions={[{ icon: 'create-outline', label: t('programs.edit'), onPress: edit }]}
    >
      <QueryState query={query}>{(program) => <TermsAndRegistrations program={program} />}</QueryState>
    </Screen>
  );
}

function TermsAndRegistrations({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const query = useRegistrationsInfiniteQuery(program.id);
  return (
    <List
      query={query}
      items={itemsOf(query.currentData)}
      renderItem={(registration) => <RegistrationCard program={program} registration={registration} />}
      header={
        <>
          <ProgramTerms program={program} />
          {program.type === 'display' && program.status !== 'draft' && (
            <Button
              variant="outlined"
              icon="ribbon-outline"
              label={t('review.compliance.title')}
              onPress={() => router.push({ pathname: '/compliance', params: { programId: program.id } })}
            />
          )}
          <Text variant="title" role="heading" aria-level={2}>
            {t('programs.registrations')}
          </Text>
        </>
      }
      empty={{
        icon: 'people-outline',
        title: t('programs.noRegistrations'),
        message: t('programs.noRegistrationsHint'),
      }}
    />
  );
}
