import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useDeletePostMutation, usePostQuery } from '@/services/api/posts';
import { PostCard } from './PostCard';

export function PostScreen(): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePostQuery(id);
  const [asking, setAsking] = useState(false);
  const [deletePost] = useDeletePostMutation();
  const remove = useAction(deletePost, { success: t('posts.removed'), onDone: () => router.dismissTo('/posts') });
  const edit = (): void => router.push({ pathname: '/post-editor', params: { id } });
  const actions = [
    { icon: 'create-outline', label: t('posts.edit'), onPress: edit },
    { icon: 'trash-outline', label: t('posts.remove'), onPress: () => setAsking(true) },
  ] as const;

  return (
    <Screen
      section="posts"
      title={t('posts.one')}
      back
      actions={side === 'supplier' && query.currentData ? actions : undefined}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(post) => <PostCard post={post} />}</QueryState>
      <Dialog
        danger
        visible={asking}
        title={t('posts.removeTitle')}
        message={t('posts.removeMessage')}
        confirmLabel={t('common.remove')}
        busy={remove.busy}
        onConfirm={() => void remove.run(id)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
