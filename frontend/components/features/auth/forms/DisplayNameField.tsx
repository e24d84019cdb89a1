import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

import { DISPLAY_NAME_MAX_LENGTH } from './accountSchemas';

export function DisplayNameField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactNode {
  return (
    <FormTextField
      label="Your name"
      hint="Other caregivers see this name."
      characterLimit={DISPLAY_NAME_MAX_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
