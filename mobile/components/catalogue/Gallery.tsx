import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Thumbnail } from '@/components/products/Thumbnail';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, spacing } from '@/constants/theme';

export function Gallery({ name, urls }: { name: string; urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(0);
  const shown = Math.min(chosen, urls.length - 1);

  return (
    <Card>
      <Picture
        url={urls[shown]}
        label={t('products.photo', { number: shown + 1, name })}
        fit="contain"
        style={styles.photo}
      />
      {urls.length > 1 && (
        <ScrollView horizontal role="radiogroup" contentContainerStyle={styles.strip}>
          {urls.map((url, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === shown}
              aria-label={t('products.showPhoto', { number: index + 1 })}
              onPress={() => setChosen(index)}
              style={[styles.thumbnail, index === shown && styles.shown]}
            >
              <Thumbnail url={url} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 260, backgroundColor: colors.card },
  strip: { gap: spacing.sm },
  thumbnail: { borderWidth: 2, borderColor: colors.card, borderRadius: radius.control + 2 },
  shown: { borderColor: colors.green },
});
