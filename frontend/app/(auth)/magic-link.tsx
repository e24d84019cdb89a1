export { MagicLinkScreen as default } from '@/components/features/auth/MagicLinkScreen';
