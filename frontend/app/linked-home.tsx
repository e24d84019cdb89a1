export { LinkedHomeScreen as default } from '@/components/features/learner-phone/LinkedHomeScreen';
