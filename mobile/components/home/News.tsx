import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostCard } from '@/components/posts/PostCard';
import { itemsOf } from '@/services/api/pagedList';
import { usePostsInfiniteQuery } from '@/services/api/posts';
import { Latest } from './Latest';

export function News(): ReactElement {
  const { t } = useTranslation();
  const query = usePostsInfiniteQuery();
  return (
    <Latest
      title={t('posts.news')}
      query={query}
      items={itemsOf(query.currentData)}
      renderItem={(post) => <PostCard post={post} onPress={() => router.push(`/post/${post.id}`)} />}
      onSeeAll={() => router.push('/posts')}
      empty={{ icon: 'newspaper-outline', title: t('posts.empty'), subtitle: t('posts.emptyHint.outlet') }}
    />
  );
}
