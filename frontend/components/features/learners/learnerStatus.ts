import type { LearnerSummary } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

type DailyProgress = Pick<LearnerSummary, 'routine_count' | 'done_count' | 'total_count' | 'current_card_text'>;

export function formatLearnerStatus({
  routine_count,
  done_count,
  total_count,
  current_card_text,
}: DailyProgress): string {
  if (total_count === 0) return 'No tasks today';
  if (done_count === total_count) return 'All done today';
  if (current_card_text !== null) return `Now: ${current_card_text}`;
  if (done_count === 0) return `${formatCount(routine_count, 'routine')} today`;
  return `${formatCount(total_count - done_count, 'card')} to go`;
}
