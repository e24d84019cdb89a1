import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import * as z from 'zod/mini';

import { Avatar } from '@/components/ui/Avatar';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { createTextSchema } from '@/utils/validation';

import { AvatarPicker } from './AvatarPicker';

const NICKNAME_MAX_LENGTH = 20;

export const learnerProfileSchema = z.object({
  nickname: createTextSchema({ minLength: 1, maxLength: NICKNAME_MAX_LENGTH, tooShortMessage: 'Enter a nickname.' }),
  avatar: z.string(),
});

export function LearnerProfileFields({
  control,
}: {
  control: Control<z.infer<typeof learnerProfileSchema>>;
}): ReactNode {
  const { field: avatar } = useController({ control, name: 'avatar' });
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname"
        placeholder="Like “Bean”"
        hint="For privacy, don’t use a real name."
        characterLimit={NICKNAME_MAX_LENGTH}
        leading={<Avatar symbolId={avatar.value} size={40} />}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SectionTitle>Picture</SectionTitle>
      <AvatarPicker selectedId={avatar.value} onSelect={avatar.onChange} />
    </>
  );
}
