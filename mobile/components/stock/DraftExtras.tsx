import { limits } from '@sro/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedPhotoField } from '@/components/photos/QueuedPhotoField';
import type { FieldProps } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftActions, selectDraft, type ReportSubject } from '@/store/reportDrafts';

interface Props extends FieldProps {
  subject: ReportSubject;
  onBusyChange: (busy: boolean) => void;
}

/** A draft's photos and note. The label, hint and error are the photos'. */
export function DraftExtras({ subject, ...photoField }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, subject));
  return (
    <>
      <QueuedPhotoField
        {...photoField}
        value={draft.photoUrls}
        onChange={(photoUrls) => dispatch(draftActions.photosChanged({ subject, photoUrls, at: Date.now() }))}
      />
      <TextField
        multiline
        label={t('stock.note')}
        maxLength={limits.text}
        value={draft.note}
        onChangeText={(note) => dispatch(draftActions.noteTyped({ subject, note }))}
      />
    </>
  );
}
