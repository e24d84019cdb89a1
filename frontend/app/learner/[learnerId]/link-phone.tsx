export { LinkPhoneScreen as default } from '@/components/features/device-link/LinkPhoneScreen';
