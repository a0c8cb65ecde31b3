import { NewMessage, type Issue } from '@sro/domain/issues/schemas';
import { check } from '@sro/domain/validation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { PhotoField } from '@/components/photos/PhotoField';
import { IconButton } from '@/components/ui/IconButton';
import { inputStyles } from '@/components/ui/inputStyles';
import { Notice } from '@/components/ui/Notice';
import { colors, radius, spacing } from '@/constants/theme';
import { draftChanged, type ChatDraft } from '@/store/chat/chatDrafts';
import { sendMessage } from '@/store/chat/followChat';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { formatDate } from '@/utils/format';
import { newId } from '@/utils/newId';

const blank: ChatDraft = { text: '', imageUrl: undefined };

/** What is typed here is saved on the device, so it outlasts leaving the screen and closing the app. */
export function Composer({ issue: { id: issueId, closedAt, isLinked } }: { issue: Issue }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.chatDrafts[issueId]) ?? blank;
  const change = (next: Partial<ChatDraft>): void => void dispatch(draftChanged({ issueId, ...next }));
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const [isUploading, setUploading] = useState(false);
  const [isFocused, setFocused] = useState(false);

  const isShut = closedAt !== null || !isLinked;
  const checked = check(NewMessage, draft);
  const fault = checked.ok ? undefined : checked.errors.find(({ rule }) => rule !== 'required');

  function send(): void {
    if (!checked.ok) return;
    dispatch(sendMessage({ ...checked.value, id: newId(), issueId }));
    change(blank);
    setAddingPhoto(false);
  }

  return (
    <>
      {isShut && (
        <Notice
          tone="neutral"
          message={closedAt ? t('issues.closedOn', { date: formatDate(closedAt) }) : t('issues.unlinked')}
        />
      )}
      {!isShut && (isAddingPhoto || draft.imageUrl) ? (
        <PhotoField
          isPrivate
          purpose="chat"
          label={t('issues.photo')}
          max={1}
          value={draft.imageUrl ? [draft.imageUrl] : []}
          onChange={([imageUrl]) => change({ imageUrl })}
          onBusyChange={setUploading}
        />
      ) : null}
      {fault && <Notice tone="danger" message={fieldErrorText(fault)} />}
      <View style={styles.line}>
        <IconButton
          variant="tinted"
          icon="camera-outline"
          label={t('issues.addPhoto')}
          disabled={isShut || isUploading}
          onPress={() => setAddingPhoto(!isAddingPhoto)}
        />
        <View style={[inputStyles.frame, styles.frame, isFocused && styles.focused, isShut && styles.shut]}>
          <TextInput
            multiline
            aria-label={t('issues.message')}
            aria-disabled={isShut}
            placeholder={t('issues.message')}
            placeholderTextColor={colors.secondary}
            readOnly={isShut}
            value={draft.text}
            onChangeText={(text) => change({ text })}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[inputStyles.text, styles.text]}
          />
        </View>
        <IconButton
          variant="filled"
          icon="send"
          label={t('issues.send')}
          disabled={isShut || isUploading || !checked.ok}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  frame: { flex: 1, borderRadius: radius.dialog },
  focused: { borderColor: colors.violet, boxShadow: `0 0 0 1px ${colors.violet}` },
  shut: { backgroundColor: colors.page, borderColor: colors.border },
  text: { maxHeight: 120 },
});
