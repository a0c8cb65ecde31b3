export { PostsScreen as default } from '@/components/posts/PostsScreen';
