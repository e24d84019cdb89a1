export { ForgotPasswordScreen as default } from '@/components/features/auth/ForgotPasswordScreen';
