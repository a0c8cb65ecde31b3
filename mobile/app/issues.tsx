export { IssuesScreen as default } from '@/components/issues/IssuesScreen';
