export { LearnerTabs as default } from '@/components/features/learners/LearnerTabs';
