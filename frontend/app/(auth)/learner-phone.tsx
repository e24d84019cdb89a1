export { ClaimLinkScreen as default } from '@/components/features/learner-phone/ClaimLinkScreen';
