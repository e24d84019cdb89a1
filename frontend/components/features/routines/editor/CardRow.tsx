import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { PictureTile } from '@/components/features/pictures/PictureTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import type { Card } from '@/services/api/generated';
import { FALLBACK_SYMBOL_ID } from '@/utils/symbols';
import { countCodePoints } from '@/utils/text';

import { BadgeList, type BadgeItem } from '../BadgeList';
import { hasMultipleActions, MAX_LENGTHS } from '../routineRules';
import type { RemoteChanges } from './remoteChanges';
import { TimelineItem } from './TimelineItem';

// VoiceOver speaks an action's `name`, and TalkBack its `label`.
const MOVE_UP_ACTION = { name: 'Move up', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'Move down', label: 'Move down' };

interface CardRowProps {
  card: Card;
  index: number;
  isLast: boolean;
  isPendingBadgeVisible: boolean;
  remoteChange: RemoteChanges[string] | undefined;
  onOpen: (cardId: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

function hasGenericPicture({ text, symbol_id, image_id }: Card): boolean {
  return text.trim() !== '' && symbol_id === FALLBACK_SYMBOL_ID && image_id === null;
}

function getBadges({ card, isPendingBadgeVisible, remoteChange }: CardRowProps): BadgeItem[] {
  const badges: BadgeItem[] = [];
  if (remoteChange) badges.push({ label: remoteChange === 'added' ? 'New' : 'Changed', tone: 'info' });
  if (isPendingBadgeVisible) badges.push({ label: 'Pending', tone: 'warning' });
  if (hasMultipleActions(card.text)) badges.push({ label: 'Two actions?', tone: 'warning' });
  if (hasGenericPicture(card)) badges.push({ label: 'Choose a picture', tone: 'warning' });
  if (countCodePoints(card.text.trim()) > MAX_LENGTHS.card) badges.push({ label: 'Too long', tone: 'error' });
  return badges;
}

export const CardRow = memo(function CardRow(props: CardRowProps): ReactNode {
  const { card, index, isLast, onOpen, onMove } = props;
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const badges = getBadges(props);
  const isBlank = card.text.trim() === '';
  const text = isBlank ? 'No words yet' : card.text;
  const moveActions = [...(index > 0 ? [MOVE_UP_ACTION] : []), ...(isLast ? [] : [MOVE_DOWN_ACTION])];

  return (
    <TimelineItem position={index + 1} isLast={isLast}>
      <View style={styles.card}>
        <Touchable
          aria-label={[`Card ${index + 1}`, text, ...badges.map(({ label }) => label)].join(', ')}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(index, index + (nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1))
          }
          onPress={() => onOpen(card.id)}
          style={styles.content}
        >
          <PictureTile source={card} size={58} />
          <View style={styles.texts}>
            <Text variant="row" color={isBlank ? 'textSecondary' : 'text'}>
              {text}
            </Text>
            <BadgeList badges={badges} />
          </View>
        </Touchable>
        {/* Screen readers reorder through the card's accessibility actions. */}
        <Pressable testID="drag-handle" accessible={false} tabIndex={-1} onPressIn={startDrag} style={styles.handle}>
          <Icon name="reorder-two" size={24} color="outline" />
        </Pressable>
      </View>
    </TimelineItem>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
    paddingLeft: spacing.small,
  },
  texts: { flex: 1, gap: spacing.tiny },
  handle: { width: sizes.touchTarget + spacing.tiny, alignItems: 'center', justifyContent: 'center' },
}));
