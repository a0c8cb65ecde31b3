export { ReviewScreen as default } from '@/components/stockReview/ReviewScreen';
