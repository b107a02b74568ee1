export { ReviewScreen as default } from '@/components/practice/ReviewScreen';
