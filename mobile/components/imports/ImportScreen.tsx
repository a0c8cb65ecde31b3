import type { ImportKind } from '@sro/domain/imports/importFields';
import type { ImportOptions } from '@sro/domain/imports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { isProblem } from '@/services/api/ApiError';
import { errorText } from '@/utils/errorText';
import { formatNumber } from '@/utils/format';
import { fieldLabel } from './fieldLabel';
import { ImportCounts } from './ImportCounts';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportRows } from './ImportRows';
import { ReadingSettings } from './ReadingSettings';
import type { Attempt } from './useImport';

interface Props {
  kind: ImportKind;
  attempt: Attempt;
  onSend: (options: ImportOptions) => void;
  onPick: () => void;
  onClose: () => void;
}

/** A chosen file: the questions that it raises, its preview, and then its result. */
export function ImportScreen({ kind, attempt, onSend, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { file, options, result, error, progress } = attempt;
  const isPreview = options.dryRun === true;
  const refusal = isProblem(error) && error.status < 500 && error.status !== 429 ? error : undefined;
  const question = refusal?.code.startsWith('choose-') ? refusal : undefined;
  const count = result ? result.created + result.updated : 0;

  function footer(): ReactElement | undefined {
    if (!result && !error) return undefined;
    if (result && !isPreview) return <Button label={t('common.done')} onPress={onClose} />;
    if (count > 0) {
      return (
        <Button
          label={t('imports.apply', { count, rows: formatNumber(count) })}
          onPress={() => onSend({ ...options, dryRun: false })}
        />
      );
    }
    if (error && (!refusal || !isPreview)) return <Button label={t('common.retry')} onPress={() => onSend(options)} />;
    return <Button variant={question ? 'outlined' : 'filled'} label={t('imports.another')} onPress={onPick} />;
  }

  function notice(): ReactElement | undefined {
    if (question?.code === 'choose-columns') {
      const names = String(question.params?.fields).split(', ').map(fieldLabel).join(', ');
      return <Notice tone="warning" message={t('imports.chooseColumns', { names })} />;
    }
    if (question) return <Notice tone="warning" message={errorText(question)} />;
    if (error)
      return (
        <Notice tone="danger" message={isPreview ? errorText(error) : `${errorText(error)} ${t('imports.cutShort')}`} />
      );
    if (!result) return undefined;
    if (isPreview) return <Notice message={t(count > 0 ? 'imports.preview' : 'imports.nothingToDo')} />;
    return result.failed > 0 ? (
      <Notice tone="warning" message={t('imports.finishedWithErrors')} />
    ) : (
      <Notice tone="success" message={t('imports.finished')} />
    );
  }

  return (
    <Screen
      section="spreadsheets"
      title={t(`imports.importTitles.${kind}`)}
      subtitle={file.name}
      back={onClose}
      footer={footer()}
    >
      {notice() ?? <ImportProgressCard progress={progress} isPreview={isPreview} />}
      {result && <ImportCounts result={result} />}
      {isPreview && (
        <ReadingSettings
          kind={kind}
          attempt={attempt}
          asked={question?.code}
          onChange={(change) => onSend({ ...options, ...change })}
        />
      )}
      {result && <ImportRows result={result} />}
    </Screen>
  );
}
