import type { ReactNode } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';

import { RewardField } from '../RewardField';
import { findTextError, MAX_LENGTHS, rewardTextSchema, titleSchema } from '../routineRules';
import type { RoutineEditor } from './useRoutineEditor';

export function DetailsSheet({ editor, onClose }: { editor: RoutineEditor; onClose: () => void }): ReactNode {
  const { title, reward } = editor.state.content;
  const titleError = findTextError(titleSchema, title);
  const rewardError = findTextError(rewardTextSchema, reward.text);
  return (
    <Sheet
      title="Title and reward"
      onClose={onClose}
      footer={<Button label="Done" isDisabled={(titleError ?? rewardError) !== undefined} onPress={onClose} />}
    >
      <TextField
        label="Title"
        value={title}
        error={titleError}
        characterLimit={MAX_LENGTHS.title}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(text) => editor.editContent((content) => ({ ...content, title: text }))}
      />
      <RewardField
        reward={reward}
        error={rewardError}
        onChange={(update) =>
          editor.editUnsubmittedContent((content) => ({ ...content, reward: update(content.reward) }))
        }
      />
    </Sheet>
  );
}
