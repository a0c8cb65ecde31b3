import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { canShare, shareText } from '@/services/sharing';
import { toast } from '@/utils/toast';

interface Props {
  /** What is copied: the bare code or link. */
  value: string;
  /** What is shared: the same, with words that say what to do with it. */
  message: string;
}

export function ShareButtons({ value, message }: Props): ReactElement {
  const { t } = useTranslation();
  const sayFailed = (): void => toast.error(t('links.share.failed'));

  function copy(): void {
    setStringAsync(value).then((copied) => (copied ? toast.success(t('links.share.copied')) : sayFailed()), sayFailed);
  }

  return (
    <View style={styles.line}>
      <Button
        variant={canShare ? 'outlined' : 'filled'}
        icon="copy-outline"
        label={t('links.share.copy')}
        onPress={copy}
        style={styles.button}
      />
      {canShare && (
        <Button
          icon="share-social-outline"
          label={t('links.share.share')}
          onPress={() => void shareText(message).catch(sayFailed)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: spacing.md }, button: { flex: 1 } });
