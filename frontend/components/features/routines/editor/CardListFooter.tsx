import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { Routine } from '@/services/api/generated';
import { getRewardLabel } from '@/utils/reward';

import { RewardTile } from '../RewardTile';
import { MAX_CARD_COUNT } from '../routineRules';
import { GENERATION_LABELS, type GenerationMode } from './GenerationSheet';
import type { RoutineContent } from './routineContent';
import { TIMELINE_INSET } from './TimelineItem';

interface CardListFooterProps {
  routine: Routine;
  content: RoutineContent;
  onAddCard: () => void;
  onGenerate: (mode: GenerationMode) => void;
  onEditReward: () => void;
}

function AddCardActions({ routine, content: { cards }, onAddCard, onGenerate }: CardListFooterProps): ReactNode {
  if (cards.length === 0) {
    const canMakeSteps = routine.cards.length === 0 && routine.situation_text !== '';
    return (
      <View>
        <EmptyState
          symbolId="framed-picture"
          title="No cards yet"
          message="Add one card for each action, in the order they happen."
          action={{ label: 'Add card', icon: 'add', onPress: onAddCard }}
        />
        {canMakeSteps && (
          <Button label={GENERATION_LABELS.steps} icon="sparkles" variant="plain" onPress={() => onGenerate('steps')} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      {cards.length < MAX_CARD_COUNT ? (
        <ChipGroup>
          <Chip label="Add card" icon="add" onPress={onAddCard} />
          <Chip label={GENERATION_LABELS.suggestion} icon="sparkles" onPress={() => onGenerate('suggestion')} />
        </ChipGroup>
      ) : (
        <Text variant="caption" color="textSecondary">{`A routine can have up to ${MAX_CARD_COUNT} cards.`}</Text>
      )}
    </View>
  );
}

/** The ways to add cards, then the reward that ends the routine. */
export function CardListFooter(props: CardListFooterProps): ReactNode {
  const { reward } = props.content;
  return (
    <View style={styles.footer}>
      <AddCardActions {...props} />
      <RowGroup title="Reward">
        <Row label={getRewardLabel(reward)} leading={<RewardTile reward={reward} />} onPress={props.onEditReward} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap, paddingTop: spacing.small },
  actions: { paddingLeft: TIMELINE_INSET },
});
