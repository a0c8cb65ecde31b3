import type { ImportProgress } from '@sro/domain/imports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/format';

export function ImportProgressCard({
  progress,
  isPreview,
}: {
  progress?: ImportProgress;
  isPreview: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { done = 0, total = 0 } = progress ?? {};
  const rows = { done: formatNumber(done), total: formatNumber(total) };
  const text = progress ? t(isPreview ? 'imports.checking' : 'imports.writing', rows) : t('imports.reading');
  return (
    <Card>
      <Text variant="strong" role="status" tabular>
        {text}
      </Text>
      {progress ? <Bar share={total && done / total} /> : <Loading />}
    </Card>
  );
}
