import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureRow } from '@/components/features/pictures/PictureRow';
import { EntryHeading } from '@/components/features/schedule/entries/EntryHeading';
import { formatScheduleSummary } from '@/components/features/schedule/scheduleText';
import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import type { RepeatRule, Routine } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { formatCount } from '@/utils/text';

import { BadgeList, type BadgeItem } from '../BadgeList';
import { getEditorDraftKey } from '../editor/editorState';

interface RoutineCardProps {
  routine: Routine;
  repeatRules: RepeatRule[];
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function RoutineCard({ routine, repeatRules, onOpen, onOpenMenu }: RoutineCardProps): ReactNode {
  const { title, cards, reward } = routine;
  const hasUnsavedEdits = useAppSelector((state) => getEditorDraftKey(routine) in state.formDrafts.valuesByKey);
  const pendingCount = cards.filter(({ status }) => status === 'pending').length;
  const caption = [cards.length > 0 ? formatCount(cards.length, 'card') : 'No cards yet', reward.text].filter(Boolean);
  const badges: BadgeItem[] = repeatRules.map((rule) => ({
    label: formatScheduleSummary(rule),
    tone: 'info',
    icon: 'repeat',
  }));
  if (pendingCount > 0) badges.push({ label: `${formatCount(pendingCount, 'card')} to approve` });
  if (hasUnsavedEdits) badges.push({ label: 'Changes not saved', tone: 'error', icon: 'pencil' });

  return (
    <View>
      <Touchable
        aria-label={[title, ...caption, ...badges.map(({ label }) => label)].join(', ')}
        onPress={() => onOpen()}
      >
        <Surface>
          <View style={styles.heading}>
            <EntryHeading title={title} caption={caption.join(' · ')} />
          </View>
          {cards.length > 0 && <PictureRow cards={cards.map((card) => ({ card }))} />}
          <BadgeList badges={badges} />
        </Surface>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton label={`Options for ${title}`} icon="ellipsis-horizontal" onPress={onOpenMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: sizes.touchTarget - spacing.small },
  menuButton: { position: 'absolute', top: 16, right: spacing.small },
});
