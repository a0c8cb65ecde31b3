import { thumbnailUrl } from '@sro/domain/uploads/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { layouts } from '@/components/ui/layouts';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';

/** The first photo large enough to judge, and the others under it. Any of them opens the viewer. */
export function ShelfPhotos({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();
  return (
    <View style={layouts.wrap}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('photos.open', { number: index + 1 })}
          onPress={() => setOpened(index)}
          style={index === 0 ? styles.first : styles.other}
        >
          <Picture
            isPrivate
            url={index === 0 ? url : thumbnailUrl(url)}
            fit={index === 0 ? 'contain' : 'cover'}
            style={styles.photo}
          />
        </Touchable>
      ))}
      {opened !== undefined && <PhotoViewer urls={urls} first={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ first: { width: '100%' }, other: { width: 96 }, photo: { aspectRatio: 4 / 3 } });
