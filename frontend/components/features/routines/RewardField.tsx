import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import type { CaptionedPictureUpdate } from '@/components/features/pictures/captionedPicture';
import { PicturePicker } from '@/components/features/pictures/PicturePicker';
import { usePictureEditing } from '@/components/features/pictures/usePictureEditing';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import type { Reward } from '@/services/api/generated';
import { isRewardSet, NO_REWARD } from '@/utils/reward';

import { RewardTile } from './RewardTile';

interface RewardFieldProps {
  reward: Reward;
  error: string | undefined;
  onChange: (update: CaptionedPictureUpdate) => void;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

export function RewardField({ reward, error, onChange, isDisabled, ref }: RewardFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { changeText, choosePicture } = usePictureEditing(reward, onChange);
  return (
    <>
      <TextField
        ref={ref}
        label="Reward"
        placeholder="Something fun (optional)"
        value={reward.text}
        error={error}
        readOnly={isDisabled}
        onChangeText={changeText}
        autoComplete="off"
        enterKeyHint="done"
        leading={
          <Touchable
            aria-label="Choose reward picture"
            disabled={isDisabled}
            onPress={() => setIsPickerOpen(true)}
            style={styles.picture}
          >
            <RewardTile reward={reward} />
          </Touchable>
        }
        trailing={
          isRewardSet(reward) && (
            <IconButton
              label="Remove reward"
              isDisabled={isDisabled}
              icon="close"
              onPress={() => onChange(() => NO_REWARD)}
            />
          )
        }
      />
      {isPickerOpen && (
        <PicturePicker
          value={reward}
          firstCategoryId="rewards"
          onSelect={choosePicture}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { marginVertical: 7, marginLeft: 2 },
});
