export { RoutinesScreen as default } from '@/components/features/routines/RoutinesScreen';
