import type { ReactNode } from 'react';

import { PictureTile } from '@/components/features/pictures/PictureTile';
import { Sheet } from '@/components/layout/Sheet';
import { Row, type RowProps } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { getRewardLabel } from '@/utils/reward';

import { RewardTile } from '../RewardTile';
import { resolveConflict } from './editorState';
import type { PartId } from './mergeContent';
import { findCard, type RoutineContent } from './routineContent';
import type { RoutineEditor } from './useRoutineEditor';

interface ConflictSheetProps {
  editor: RoutineEditor;
  partId: PartId;
  onClose: () => void;
}

function describePart(content: RoutineContent, partId: PartId): Pick<RowProps, 'label' | 'leading'> {
  const card = findCard(content, partId);
  if (card) return { label: card.text, leading: <PictureTile source={card} size={48} /> };
  if (partId === 'title') return { label: content.title };
  if (partId === 'reward')
    return { label: getRewardLabel(content.reward), leading: <RewardTile reward={content.reward} /> };
  return { label: content.cards.map(({ text }, index) => `${index + 1}. ${text}`).join('\n') };
}

/** Shows both values of a part that two caregivers changed, and keeps the chosen one. */
export function ConflictSheet({ editor: { state, updateState }, partId, onClose }: ConflictSheetProps): ReactNode {
  const partName = findCard(state.content, partId) ? 'this card' : `the ${partId}`;
  const options = [
    { side: 'local', content: state.content, description: 'Keep mine' },
    { side: 'remote', content: state.savedContent, description: 'Use theirs' },
  ] as const;
  return (
    <Sheet title="Which one stays?" onClose={onClose}>
      <Text color="textSecondary">{`You and someone else both changed ${partName}.`}</Text>
      {options.map(({ side, content, description }) => (
        <RowGroup key={side}>
          <Row
            {...describePart(content, partId)}
            description={description}
            onPress={() => updateState((current) => resolveConflict(current, partId, side))}
          />
        </RowGroup>
      ))}
    </Sheet>
  );
}
