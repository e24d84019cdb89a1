export { SecurityReviewScreen as default } from '@/components/features/auth/SecurityReviewScreen';
