export { WelcomeScreen as default } from '@/components/features/auth/WelcomeScreen';
