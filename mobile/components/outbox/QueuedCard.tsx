import type { Problem } from '@sro/domain/errors';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/store/hooks';
import { discard, queue } from '@/store/outbox/changeOutbox';
import type { OutboxItem } from '@/store/outbox/outboxSlice';
import { otherBusiness, photoLost } from '@/store/outbox/sendItem';
import { errorText } from '@/utils/errorText';
import { formatDateTime } from '@/utils/format';
import { toast } from '@/utils/toast';
import { UploadBar } from './UploadBar';

interface Props {
  item: OutboxItem;
  title: string;
  children?: ReactNode;
  /** Leave it out where no edit could help. `takeBack` moves the item to its form, and is false if it was too late. */
  edit?: { label?: string; takeBack: () => Promise<boolean>; open: () => void };
  /** In place of the refusal's usual words. */
  explain?: (problem: Problem) => string | undefined;
}

/** One queued item of any kind: its state, its photos, why it was refused, and what can be done with it. */
export function QueuedCard({ item, title, children, edit, explain }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const { state, problem, queuedAt, draft } = item;
  const urls = item.photos?.urls ?? [];
  const sayTooLate = (): void => toast.info(t('outbox.tooLate'));

  const change = useAction<void, boolean | undefined>(async () => edit?.takeBack(), {
    onDone: (isBack) => (isBack ? edit?.open() : sayTooLate()),
  });
  const remove = useAction<void, boolean>(() => dispatch(discard(item)), {
    onDone: (isGone) => isGone || sayTooLate(),
  });
  const requeue = useAction<void, unknown>(() => dispatch(queue(item)));
  // Without an active link there is no form to go back to.
  const isUnlinked = problem?.code === 'link-inactive';
  const [mainLabel, main] = isUnlinked ? [t('common.retry'), requeue] : [edit?.label ?? t('common.edit'), change];
  const removeLabel = t(problem ? 'common.discard' : 'outbox.withdraw');

  function reason(refusal: Problem): string {
    if (refusal.title === photoLost.title) return t('outbox.photoLost');
    if (refusal.title === otherBusiness.title) return t('outbox.otherBusiness');
    return explain?.(refusal) ?? errorText(refusal);
  }

  return (
    <Card>
      <View style={styles.line}>
        <Pill tone={problem ? 'danger' : 'neutral'} label={t(`outbox.state.${state}`)} />
        <Text variant="caption">{formatDateTime(queuedAt)}</Text>
      </View>
      <Text variant="title">{title}</Text>
      {children}
      <PhotoStrip urls={urls} size={64} />
      <UploadBar urls={urls} />
      {problem && <Notice tone="danger" message={reason(problem)} />}
      {state === 'sent' ? (
        <Notice message={t('outbox.sentHint')} />
      ) : (
        <View style={styles.line}>
          <Button variant="outlined" danger label={removeLabel} onPress={() => setAsking(true)} />
          {(edit || isUnlinked) && (
            <Button
              variant={problem ? 'filled' : 'outlined'}
              label={mainLabel}
              busy={main.busy}
              onPress={() => void main.run()}
              style={styles.fill}
            />
          )}
        </View>
      )}
      <Dialog
        danger
        visible={asking && state !== 'sent'}
        title={t('outbox.removeTitle')}
        message={t('outbox.removeMessage', { name: draft.supplierName })}
        confirmLabel={removeLabel}
        onConfirm={() => void remove.run()}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  fill: { flex: 1 },
});
