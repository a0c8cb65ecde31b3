import type { Post } from '@sro/domain/posts/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/utils/format';

/** With `onPress` it is a preview, and without it the whole post. */
export function PostCard({ post, onPress }: { post: Post; onPress?: () => void }): ReactElement {
  const { title, body, imageUrl, supplierName, publishedAt } = post;
  return (
    <Card onPress={onPress}>
      {imageUrl ? (
        <Picture url={imageUrl} fit={onPress ? 'cover' : 'contain'} style={{ aspectRatio: onPress ? 2 : 4 / 3 }} />
      ) : null}
      <View style={styles.words}>
        <Text variant={onPress ? 'title' : 'figure'}>{title}</Text>
        <Text variant="secondary">{`${supplierName} · ${formatDate(publishedAt)}`}</Text>
      </View>
      {body ? (
        <Text numberOfLines={onPress ? 2 : undefined} selectable={!onPress}>
          {body}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: spacing.xs } });
