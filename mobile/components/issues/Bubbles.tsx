import type { Message } from '@sro/domain/issues/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors, radius, shadows, spacing, tones } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { messageDiscarded, type UnsentMessage } from '@/store/chat/chatSlice';
import { sendMessage } from '@/store/chat/followChat';
import { useAppDispatch } from '@/store/hooks';
import { errorText } from '@/utils/errorText';
import { formatDateTime } from '@/utils/format';

interface BubbleProps {
  content: { text: string; imageUrl?: string | null };
  isOwnSide: boolean;
  /** Goes under the bubble. */
  children: ReactNode;
}

function Bubble({ content: { text, imageUrl }, isOwnSide, children }: BubbleProps): ReactElement {
  return (
    <View style={[styles.entry, isOwnSide && styles.ownEntry]}>
      <View style={[styles.bubble, isOwnSide && styles.ownBubble]}>
        {imageUrl ? <PhotoStrip urls={[imageUrl]} size={160} /> : null}
        {text ? <Text selectable>{text}</Text> : null}
      </View>
      {children}
    </View>
  );
}

export function SentBubble({ message }: { message: Message }): ReactElement {
  const { side } = useSession();
  return (
    <Bubble content={message} isOwnSide={message.senderSide === side}>
      <Text variant="caption">{`${message.senderName} · ${formatDateTime(message.createdAt)}`}</Text>
    </Bubble>
  );
}

export function UnsentBubble({ message: { body, problem } }: { message: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Bubble content={body} isOwnSide>
      {problem ? (
        <View style={styles.refusal}>
          <Notice tone="danger" message={t('issues.notSent', { reason: errorText(problem) })}>
            <View style={styles.buttons}>
              {problem.code !== 'issue-closed' && (
                <Button variant="outlined" label={t('common.retry')} onPress={() => dispatch(sendMessage(body))} />
              )}
              <Button
                variant="outlined"
                danger
                label={t('common.discard')}
                onPress={() => dispatch(messageDiscarded(body.id))}
              />
            </View>
          </Notice>
        </View>
      ) : (
        <Text variant="caption">{t('issues.waiting')}</Text>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  // Padding, since a gap in the list would be left out of how far a mouse wheel may scroll it.
  entry: { alignItems: 'flex-start', paddingVertical: spacing.sm, gap: spacing.xs },
  ownEntry: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  ownBubble: { backgroundColor: tones.progress.fill },
  refusal: { width: '85%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
