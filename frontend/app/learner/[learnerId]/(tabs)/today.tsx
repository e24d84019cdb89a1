export { TodayScreen as default } from '@/components/features/schedule/TodayScreen';
