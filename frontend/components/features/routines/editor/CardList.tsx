import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { contentStyles } from '@/components/layout/contentStyles';
import { spacing } from '@/constants/layout';
import type { Card } from '@/services/api/generated';

import { MAX_CARD_COUNT } from '../routineRules';
import { CardRow } from './CardRow';
import { moveCard } from './routineContent';
import type { RoutineEditor } from './useRoutineEditor';

/** An active pan cancels every press in the list, so this must exceed a finger's movement during a tap. */
const DRAG_ACTIVATION_DISTANCE = 10;

interface CardListProps {
  editor: RoutineEditor;
  header: ReactElement;
  footer: ReactElement;
  onOpenCard: (cardId: string) => void;
}

export function CardList({ editor, header, footer, onOpenCard }: CardListProps): ReactNode {
  const { editContent, state } = editor;
  const { cards } = state.content;
  const listRef = useRef<FlatList<Card>>(null);
  const measuredCardCount = useRef(cards.length);
  // When every card is pending, the routine's own badge says so.
  const hasApprovedCard = cards.some(({ status }) => status === 'approved');

  // A vertical-only gesture leaves the horizontal back swipe to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );
  const reorderCards = useCallback(
    (fromIndex: number, toIndex: number) => editContent((content) => moveCard(content, fromIndex, toIndex)),
    [editContent],
  );

  function revealAppendedCard(): void {
    if (cards.length === measuredCardCount.current + 1) listRef.current?.scrollToEnd();
    measuredCardCount.current = cards.length;
  }

  return (
    <ReorderableList<Card>
      ref={listRef}
      data={cards}
      keyExtractor={({ id }) => id}
      renderItem={({ item: card, index }) => (
        <CardRow
          card={card}
          index={index}
          isLast={index === cards.length - 1}
          isPendingBadgeVisible={hasApprovedCard && card.status === 'pending'}
          remoteChange={state.remoteChanges[card.id]}
          onOpen={onOpenCard}
          onMove={reorderCards}
        />
      )}
      onReorder={({ from, to }) => reorderCards(from, to)}
      onContentSizeChange={revealAppendedCard}
      panGesture={panGesture}
      initialNumToRender={MAX_CARD_COUNT}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={[contentStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.screen },
});
