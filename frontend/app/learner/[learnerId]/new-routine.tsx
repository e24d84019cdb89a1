export { NewRoutineScreen as default } from '@/components/features/routines/NewRoutineScreen';
