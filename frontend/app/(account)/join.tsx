export { JoinScreen as default } from '@/components/features/members/JoinScreen';
