import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { itemsOf } from '@/services/api/pagedList';
import { usePostsInfiniteQuery } from '@/services/api/posts';
import { PostCard } from './PostCard';

export function PostsScreen(): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const query = usePostsInfiniteQuery();
  const write = side === 'supplier' ? (): void => router.push('/post-editor') : undefined;
  return (
    <Screen
      section="posts"
      title={write ? undefined : t('posts.news')}
      back
      scroll={false}
      actions={write && [{ icon: 'add', label: t('posts.add'), onPress: write }]}
    >
      <List
        query={query}
        items={itemsOf(query.data)}
        renderItem={(post) => <PostCard post={post} onPress={() => router.push(`/post/${post.id}`)} />}
        empty={{
          icon: 'newspaper-outline',
          title: t('posts.empty'),
          message: t(`posts.emptyHint.${side}`),
          action: write && { label: t('posts.addFirst'), onPress: write },
        }}
      />
    </Screen>
  );
}
