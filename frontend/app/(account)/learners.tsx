export { LearnerListScreen as default } from '@/components/features/learners/LearnerListScreen';
