import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/store/hooks';
import { countedIn, selectDraft } from '@/store/reportDrafts';
import { formatDateTime } from '@/utils/format';

const STALE_MS = 6 * 3_600_000;

/** Warns that a count which is taken up again may no longer match the shelf. */
export function DraftAge({ supplierId }: { supplierId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const time = useAppSelector((state) => {
    const draft = selectDraft(state, { supplierId, form: 'count' });
    const { countedAt, observedAt = openedAt } = draft;
    const isStale = countedIn(draft) > 0 && openedAt - observedAt > STALE_MS;
    return countedAt ?? (isStale ? new Date(observedAt).toISOString() : undefined);
  });
  return time ? <Notice tone="warning" message={t('stock.sheet.countedAt', { time: formatDateTime(time) })} /> : null;
}
