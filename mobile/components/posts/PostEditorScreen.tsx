import { skipToken } from '@reduxjs/toolkit/query';
import { NewPost, type Post } from '@sro/domain/posts/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { LeaveWhenSaved } from '@/components/ui/LeaveWhenSaved';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useMergedChanges } from '@/hooks/useMergedChanges';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreatePostMutation, usePostQuery, useUpdatePostMutation } from '@/services/api/posts';
import { newId } from '@/utils/newId';

export function PostEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = usePostQuery(id ?? skipToken);
  if (!id || query.currentData) return <PostEditor post={query.currentData} />;
  return (
    <Screen section="posts" title={t('posts.edit')} back>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function PostEditor({ post }: { post?: Post }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => post?.id ?? newId());
  const version = post?.version;
  const stored = {
    title: post?.title ?? '',
    body: post?.body ?? '',
    imageUrl: post?.imageUrl ?? null,
  };
  const form = useZodForm(NewPost, stored);
  const { field: image } = useController({ control: form.control, name: 'imageUrl' });
  const [uploading, setUploading] = useState(false);
  const [isSaved, setSaved] = useState(false);
  const [createPost] = useCreatePostMutation();
  const [updatePost] = useUpdatePostMutation();
  const { run, busy } = useAction(
    (fields: NewPost) => (version ? updatePost({ ...fields, id, version }) : createPost({ ...fields, id })),
    { form, success: t(post ? 'common.saved' : 'posts.published'), onDone: () => setSaved(true) },
  );
  useMergedChanges<NewPost>({ form, stored, version, quotable: ['title'], paused: busy || isSaved });
  const save = form.handleSubmit(run);
  const label = t(post ? 'common.save' : 'posts.form.publish');

  return (
    <Screen
      section="posts"
      title={t(post ? 'posts.edit' : 'posts.add')}
      back
      footer={<Button label={label} busy={busy} disabled={uploading} onPress={() => void save()} />}
    >
      <Card>
        <FormField control={form.control} name="title" label={t('posts.form.title')} />
        <FormField control={form.control} name="body" label={t('posts.form.body')} multiline />
        <PhotoField
          label={t('posts.form.image')}
          purpose="post"
          max={1}
          value={image.value ? [image.value] : []}
          onChange={([url]) => image.onChange(url ?? null)}
          onBusyChange={setUploading}
        />
      </Card>
      <LeaveWhenSaved isDirty={form.formState.isDirty} isSaved={isSaved} to={`/post/${id}`} />
    </Screen>
  );
}
