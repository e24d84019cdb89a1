import type { ReactNode } from 'react';

import { PictureRow } from '@/components/features/pictures/PictureRow';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SyncEntry } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { getEntryProgress } from '@/utils/progress';

import { isRewardEarned } from './dayEntries';
import { EntryHeading } from './EntryHeading';
import { RewardBadge } from './RewardBadge';
import { formatScheduleSummary } from '../scheduleText';

interface EntryCardProps {
  entry: SyncEntry & { repeat_days?: number[] };
  /** Without it the card is read-only. */
  onPress?: () => void;
}

export function EntryCard({ entry, onPress }: EntryCardProps): ReactNode {
  const { title } = entry.snapshot;
  const { cards, doneCount, totalCount } = getEntryProgress(entry.snapshot.cards, entry.completions);
  const summary = formatScheduleSummary(entry);
  const hasEarnedReward = isRewardEarned(entry);
  const isStartedLocally = useAppSelector((state) =>
    state.learnerActivity.manualStarts.some(({ entryId }) => entryId === entry.id),
  );
  const isStarted = (entry.started_at !== null || isStartedLocally) && !hasEarnedReward;

  const content = (
    <Surface>
      <EntryHeading
        title={title}
        caption={summary}
        badge={hasEarnedReward ? <RewardBadge /> : isStarted && <Badge tone="success" icon="play" label="Started" />}
        trailing={<Text variant="row">{`${doneCount}/${totalCount}`}</Text>}
      />
      <PictureRow cards={cards} />
      <ProgressBar doneCount={doneCount} totalCount={totalCount} />
    </Surface>
  );
  if (!onPress) return content;

  const status = hasEarnedReward ? 'reward earned' : isStarted && 'started';
  const label = [title, `${doneCount} of ${totalCount} done`, status, summary].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
