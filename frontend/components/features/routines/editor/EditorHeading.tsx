import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';

import { isWaitingForReview } from './editorState';
import type { RoutineEditor } from './useRoutineEditor';

interface EditorHeadingProps {
  editor: RoutineEditor;
  onEditTitle: () => void;
  /** Notices below the status. */
  children: ReactNode;
}

export function EditorHeading({ editor, onEditTitle, children }: EditorHeadingProps): ReactNode {
  const { learner } = useLearner();
  const { state, hasUnsavedEdits } = editor;
  const title = state.content.title.trim() || 'No title';
  const needsApproval = isWaitingForReview(state);
  const reviewCaption = `${learner.nickname} can’t see ${state.isDraft ? 'these' : 'the changes'} yet`;
  const saveCaption = hasUnsavedEdits ? 'Changes not saved yet' : 'All changes saved';

  return (
    <View style={styles.heading}>
      <View>
        <Touchable aria-label={`Title, ${title}`} onPress={() => onEditTitle()} style={styles.titleButton}>
          <Text variant="heading" style={styles.wrapping}>
            {title}
          </Text>
          <Icon name="pencil" size={18} color="textSecondary" />
        </Touchable>
        <View style={styles.status}>
          {needsApproval ? (
            <Badge label="Waiting for review" />
          ) : (
            <Badge tone="success" icon="checkmark" label="Approved" />
          )}
          <Text variant="caption" color="textSecondary" style={styles.wrapping}>
            {needsApproval ? reviewCaption : saveCaption}
          </Text>
        </View>
      </View>
      <OfflineNotice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.gap, paddingBottom: spacing.small },
  titleButton: {
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  wrapping: { flexShrink: 1 },
});
