// The router compares `learnerId` only for a route named exactly `[learnerId]`. Without this layout,
// a link to another learner opens that screen for the learner who is already open.
export { PlainStack as default } from '@/components/navigation/PlainStack';
