import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export function EmailField<Values extends FieldValues>(props: Omit<FormTextFieldProps<Values>, 'label'>): ReactNode {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
