import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import type { SnapshotCard } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { getEntryProgress, type CardProgress } from '@/utils/progress';
import { isRewardSet } from '@/utils/reward';

import { ChecklistRow, MARKER_SIZE } from './ChecklistRow';
import { isRewardEarned, type ApprovedEntry } from './dayEntries';
import { formatCheckTime } from '../scheduleText';
import { toggleCard } from './toggleCard';

interface CardChecklistProps {
  entry: ApprovedEntry;
  /** Adds a Skip button to each unchecked card. */
  onSkip?: (card: SnapshotCard) => void;
}

function CardCheckbox({ entry, card, completion, onSkip }: CardChecklistProps & CardProgress): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { learner } = useLearner();
  const isChecked = completion !== null;
  const checkTime = isChecked ? formatCheckTime(completion.checked_at, entry.date, learner.time_zone) : undefined;
  const box = <View style={[styles.box, isChecked && styles.checkedBox]}>{isChecked && <CheckMark size={13} />}</View>;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={isChecked ? `${card.text}, checked at ${checkTime}` : card.text}
        aria-checked={isChecked}
        onPress={() => dispatch(toggleCard(learner.id, entry, card.id))}
        style={styles.checkbox}
      >
        <ChecklistRow marker={box} picture={card} text={card.text} detail={checkTime} />
      </Touchable>
      {onSkip && !isChecked && (
        <Button
          label="Skip"
          accessibilityLabel={`Skip ${card.text}`}
          variant="plain"
          isCompact
          onPress={() => onSkip(card)}
          style={styles.skipButton}
        />
      )}
    </View>
  );
}

function NumberedCard({ card, index }: { card: SnapshotCard; index: number }): ReactNode {
  const marker = (
    <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
      {index + 1}
    </Text>
  );
  return <ChecklistRow marker={marker} picture={card} text={card.text} />;
}

function RewardRow({ entry }: { entry: ApprovedEntry }): ReactNode {
  const { reward } = entry.snapshot;
  if (!isRewardSet(reward)) return null;
  const isEarned = isRewardEarned(entry);
  return (
    <ChecklistRow
      marker={<Icon name={isEarned ? 'star' : 'star-outline'} size={22} color={isEarned ? 'warningText' : 'outline'} />}
      picture={reward}
      variant="reward"
      text={reward.text}
      detail={isEarned ? 'Earned' : 'Reward'}
    />
  );
}

/** An entry's cards with their check times, then its reward. The cards of a future date cannot be checked. */
export function CardChecklist({ entry, onSkip }: CardChecklistProps): ReactNode {
  const { today } = useLearner();
  const { cards } = getEntryProgress(entry.snapshot.cards, entry.completions);
  return (
    <View>
      {cards.map(({ card, completion }, index) =>
        entry.date > today ? (
          <NumberedCard key={card.id} card={card} index={index} />
        ) : (
          <CardCheckbox key={card.id} entry={entry} card={card} completion={completion} onSkip={onSkip} />
        ),
      )}
      <RewardRow entry={entry} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  box: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.success, backgroundColor: colors.success },
  skipButton: { marginRight: -spacing.gap },
}));
