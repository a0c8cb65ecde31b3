import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { isReachable } from '@/services/reachability';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { ReportWork } from '@/store/outbox/outboxSlice';
import { queueReport } from '@/store/outbox/queueReport';
import { sendOutbox } from '@/store/outbox/sendOutbox';
import { countedIn, selectDraft } from '@/store/reportDrafts';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { toast } from '@/utils/toast';

/** Queues a form's draft and leaves the form: for the suggested order after a count, if the server can be reached. */
export function useSendReport(
  heading: ReportWork['draft'],
  onInvalid: (message: string) => void,
): { send: () => void; busy: boolean } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCounts = useAppSelector((state) => countedIn(selectDraft(state, heading)) > 0);

  const { run, busy } = useAction((_hadCounts: boolean) => dispatch(queueReport(heading)), {
    onDone: (fault, hadCounts) => {
      if (fault) return onInvalid(fieldErrorText(fault));
      void dispatch(sendOutbox());
      if (!isReachable()) toast.info(t('stock.queued'));
      else if (hadCounts) {
        return router.replace({ pathname: '/suggested-order', params: { supplierId: heading.supplierId } });
      }
      router.dismissTo('/stock');
    },
  });
  return { send: () => void run(hasCounts), busy };
}
