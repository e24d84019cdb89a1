import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { displayNameSchema } from '@/components/features/auth/forms/accountSchemas';
import { DisplayNameField } from '@/components/features/auth/forms/DisplayNameField';
import { EditSheet } from '@/components/features/requests/EditSheet';
import { useUpdateAccountMutation } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectActiveAccount } from '@/store/selectors';

const nameFormSchema = z.object({ display_name: displayNameSchema });

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const account = useAppSelector(selectActiveAccount);
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    resolver: standardSchemaResolver(nameFormSchema),
    defaultValues: { display_name: account?.display_name ?? '' },
  });

  return (
    <EditSheet
      title="Change name"
      form={form}
      onSave={(patchedUpdateAccountRequest) => updateAccount({ patchedUpdateAccountRequest }).unwrap()}
      onClose={onClose}
    >
      <DisplayNameField control={form.control} name="display_name" enterKeyHint="done" />
    </EditSheet>
  );
}
