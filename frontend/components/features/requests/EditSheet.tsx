import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Sheet } from '@/components/layout/Sheet';
import { DISCARD_CONFIRMATION } from '@/constants/confirmations';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { SubmitButton } from './SubmitButton';

interface EditSheetProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a Save button. It closes after saving, and asks before closing with unsaved changes. */
export function EditSheet<Values extends FieldValues>({
  title,
  form,
  onSave,
  onClose,
  children,
}: EditSheetProps<Values>): ReactNode {
  const { dialogs } = useAdapters();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet title={title} onClose={requestClose} footer={<SubmitButton label="Save" action={submission} />}>
      {children}
    </Sheet>
  );
}
