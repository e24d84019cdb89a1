export { ClaimLinkScreen as default } from '@/components/features/device-link/ClaimLinkScreen';
