export { RoutineEditorScreen as default } from '@/components/features/routines/RoutineEditorScreen';
