export { LearnerModeScreen as default } from '@/components/features/learner-mode/LearnerModeScreen';
