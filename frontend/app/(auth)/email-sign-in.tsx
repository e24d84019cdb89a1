export { EmailSignInScreen as default } from '@/components/features/auth/EmailSignInScreen';
