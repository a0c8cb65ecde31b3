import type { Survey } from '@sro/domain/surveys/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useUpdateSurveyMutation } from '@/services/api/surveys';

/** Publishes a draft, or closes a published survey. Neither can be undone, so it asks first. */
export function MoveSurveyButton({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation();
  const { id, version } = survey;
  const status = survey.status === 'draft' ? 'published' : 'closed';
  const [asking, setAsking] = useState(false);
  const [updateSurvey] = useUpdateSurveyMutation();
  const { run, busy } = useAction(updateSurvey, {
    success: t(`surveys.move.${status}.done`),
    onDone: () => setAsking(false),
  });
  const label = t(`surveys.move.${status}.action`);
  const isClosing = status === 'closed';

  return (
    <>
      <Button
        variant={isClosing ? 'outlined' : 'filled'}
        danger={isClosing}
        label={label}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        danger={isClosing}
        title={t(`surveys.move.${status}.title`)}
        message={t(`surveys.move.${status}.message`)}
        confirmLabel={label}
        busy={busy}
        onConfirm={() => void run({ id, version, status })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
