import { thumbnailUrl } from '@sro/domain/uploads/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { PhotoViewer } from './PhotoViewer';

/** Above this side, the server's thumbnail looks blurred. */
const LARGEST_THUMBNAIL = 160;

/** Private photos as squares that open the viewer. */
export function PhotoStrip({ urls, size = 96 }: { urls: string[]; size?: number }): ReactElement | null {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  if (urls.length === 0) return null;

  return (
    <View style={styles.strip}>
      {urls.map((url, index) => (
        <Touchable key={url} aria-label={t('photos.open', { number: index + 1 })} onPress={() => setOpened(index)}>
          <Picture isPrivate url={size > LARGEST_THUMBNAIL ? url : thumbnailUrl(url)} size={size} />
        </Touchable>
      ))}
      {opened !== null && <PhotoViewer urls={urls} first={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
