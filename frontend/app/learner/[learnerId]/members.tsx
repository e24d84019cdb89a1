export { MembersScreen as default } from '@/components/features/members/MembersScreen';
