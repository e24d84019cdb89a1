import { createContext, useContext } from 'react';

import type { Learner } from '@/services/api/generated';

export interface OpenLearner {
  learner: Learner;
  /** Today's date in the learner's time zone. */
  today: string;
}

export const LearnerContext = createContext<OpenLearner | null>(null);

/** Returns the learner of the enclosing `/learner/[learnerId]` route. */
export function useLearner(): OpenLearner {
  const openLearner = useContext(LearnerContext);
  if (!openLearner) throw new Error('useLearner requires a LearnerContext provider');
  return openLearner;
}
