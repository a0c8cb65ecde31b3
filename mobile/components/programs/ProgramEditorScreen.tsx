import type { NewProgram, Program } from '@sro/domain/programs/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useMergedChanges } from '@/hooks/useMergedChanges';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateProgramMutation, useProgramQuery, useUpdateProgramMutation } from '@/services/api/programs';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';
import { ProgramFields } from './ProgramFields';
import { programValues, TypedProgram } from './programForm';

export function ProgramEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useProgramQuery(id ?? skipToken);
  if (!id || query.currentData) return <ProgramEditor program={query.currentData} />;
  return (
    <Screen section="programs" title={t('programs.edit')} back>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function ProgramEditor({ program }: { program?: Program }): ReactElement {
  const { t } = useTranslation();
  const { organization } = useSession();
  const [id] = useState(() => program?.id ?? newId());
  const stored = programValues(program, organization?.timeZone ?? 'UTC');
  const form = useZodForm(TypedProgram, stored);
  const [uploading, setUploading] = useState(false);
  const [isSaved, setSaved] = useState(false);
  const [createProgram] = useCreateProgramMutation();
  const [updateProgram] = useUpdateProgramMutation();
  const send = (terms: NewProgram): ReturnType<typeof createProgram | typeof updateProgram> =>
    program ? updateProgram({ ...terms, id, ifMatch: program.version }) : createProgram({ ...terms, id });
  const { run, busy } = useAction(send, {
    form,
    success: t('common.saved'),
    onDone: () => setSaved(true),
  });
  const quotable = ['title', 'discountPct', 'targetQty'] as const;
  useMergedChanges({ form, stored, version: program?.version, quotable, paused: busy || isSaved });
  // The field at fault may be out of view.
  const save = form.handleSubmit(run, () => toast.error(t('errors.invalid')));

  // Leaves only once the guard has been lifted.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/program/${id}`);
  }, [isSaved, id]);

  return (
    <Screen
      section="programs"
      title={t(program ? 'programs.edit' : 'programs.add')}
      back
      footer={<Button label={t('common.save')} busy={busy} disabled={uploading} onPress={() => void save()} />}
    >
      <ProgramFields control={form.control} onUploading={setUploading} />
      <DiscardGuard when={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
