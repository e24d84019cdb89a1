import { createContext, useContext } from 'react';

import type { Learner } from '@/services/api/generated';

interface LearnerContextValue {
  learner: Learner;
  /** Today's date in the learner's time zone. */
  today: string;
}

export const LearnerContext = createContext<LearnerContextValue | null>(null);

/** Returns the learner of the enclosing `/learner/[learnerId]` route. */
export function useLearner(): LearnerContextValue {
  const contextValue = useContext(LearnerContext);
  if (!contextValue) throw new Error('useLearner requires a LearnerContext provider');
  return contextValue;
}
