export { AccountScreen as default } from '@/components/features/settings/account/AccountScreen';
