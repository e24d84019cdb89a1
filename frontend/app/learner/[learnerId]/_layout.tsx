export { LearnerNavigator as default } from '@/components/features/learners/LearnerNavigator';
