export { PostEditorScreen as default } from '@/components/posts/PostEditorScreen';
