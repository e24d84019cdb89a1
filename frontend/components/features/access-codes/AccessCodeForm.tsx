import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { typography } from '@/constants/typography';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { findCodeInMessage, normalizeCode, splitCode } from './accessCodes';

interface AccessCodeFormProps {
  label: string;
  codeLength: number;
  submitLabel: string;
  /** What to do about an unknown, used or expired code. */
  expiredHint: string;
  /** Receives the normalized code. A RequestError that it throws is shown. */
  onSubmit: (code: string) => Promise<void>;
}

export function AccessCodeForm({
  label,
  codeLength,
  submitLabel,
  expiredHint,
  onSubmit,
}: AccessCodeFormProps): ReactNode {
  const schema = z.object({
    code: z
      .string()
      .check(z.overwrite(normalizeCode), z.length(codeLength, `The code has ${codeLength} letters and numbers.`)),
  });
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const submission = useFormSubmit(form, ({ code }) => onSubmit(code));

  return (
    <>
      <TextField
        ref={field.ref}
        label={label}
        value={field.value}
        error={fieldState.error?.message}
        placeholder={splitCode('–'.repeat(codeLength)).join(' ')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={(text) => field.onChange(findCodeInMessage(text, codeLength) ?? text)}
        onSubmitEditing={() => submission.runAction()}
        maxFontSizeMultiplier={1.2}
        style={styles.input}
      />
      {submission.error?.code === 'code_expired' ? (
        <Notice tone="error" title="Code expired" message={expiredHint} />
      ) : (
        <ErrorNotice error={submission.error} />
      )}
      <Button label={submitLabel} isLoading={submission.isRunning} onPress={submission.runAction} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    letterSpacing: 2,
    textAlign: 'center',
  },
});
