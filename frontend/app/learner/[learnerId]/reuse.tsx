export { ReuseScreen as default } from '@/components/features/schedule/ReuseScreen';
