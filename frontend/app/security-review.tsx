export { SecurityReviewScreen as default } from '@/components/features/account/SecurityReviewScreen';
