export { LinkedHomeScreen as default } from '@/components/features/device-link/LinkedHomeScreen';
