import type { Program } from '@sro/domain/programs/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useJoinProgramMutation } from '@/services/api/programs';
import { newId } from '@/utils/newId';
import { programPhase } from './programPhase';
import { Progress } from './Progress';

/** The outlet's Register button, and afterwards where its registration stands. */
export function OwnRegistration({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [joinProgram] = useJoinProgramMutation();
  const { run, busy } = useAction(joinProgram);
  const { registration, type, targetQty } = program;
  const phase = programPhase(program);

  if (registration) {
    const { status, progressQty } = registration;
    return (
      <>
        <Text variant="secondary">{t(`programs.own.${status}`, { supplier: program.supplierName })}</Text>
        {type === 'accumulation' && status !== 'rejected' && <Progress qty={progressQty} target={targetQty} />}
      </>
    );
  }

  return (
    <>
      {phase !== 'running' && (
        <Text variant="secondary" align="center">
          {t(phase === 'upcoming' ? 'programs.notOpenYet' : 'programs.closed')}
        </Text>
      )}
      <Button
        label={t('programs.register')}
        disabled={phase !== 'running'}
        busy={busy}
        onPress={() => run({ programId: program.id, id })}
      />
    </>
  );
}
