import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';

export function PasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
