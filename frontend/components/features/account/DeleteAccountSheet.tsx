import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { SubmitButton } from '@/components/features/requests/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { Avatar } from '@/components/ui/Avatar';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useDeleteAccountMutation, useListLearnersQuery, type LearnerSummary } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { clearSession } from '@/store/thunks/session';

const deletionSchema = z.object({
  confirmation: z.string().check(z.trim(), z.regex(/^DELETE$/, 'Type DELETE in capital letters to confirm.')),
});

function DeletionConsequences({ learners }: { learners: LearnerSummary[] }): ReactNode {
  const ownedLearners = learners.filter(({ role }) => role === 'owner');
  return (
    <>
      <Notice tone="warning" title="This can’t be undone" message="Your account is deleted right away." />
      {ownedLearners.length > 0 && (
        <RowGroup
          title="Deleted with it"
          footnote="Their routines, photos and progress are deleted for every member, and their phones are unlinked."
        >
          {ownedLearners.map(({ id, nickname, avatar }) => (
            <Row key={id} label={nickname} leading={<Avatar symbolId={avatar} size={36} />} />
          ))}
        </RowGroup>
      )}
      {ownedLearners.length < learners.length && (
        <Notice message="Learners that other people own keep the routines you made. A phone you linked for them is unlinked." />
      )}
    </>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const query = useListLearnersQuery(undefined, { refetchOnMountOrArgChange: true });
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({ resolver: standardSchemaResolver(deletionSchema), defaultValues: { confirmation: '' } });
  const submission = useFormSubmit(form, async (deleteAccountRequest) => {
    await deleteAccount({ deleteAccountRequest }).unwrap();
    dispatch(clearSession());
  });

  // In the footer, the field stays above the keyboard however many learners are listed.
  const confirmationForm = (
    <>
      <FormTextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SubmitButton label="Delete my account" icon="trash" action={submission} />
    </>
  );

  return (
    <Sheet title="Delete account" onClose={onClose} footer={query.data && confirmationForm}>
      {query.data ? <DeletionConsequences learners={query.data} /> : <QueryPlaceholder query={query} rowCount={2} />}
    </Sheet>
  );
}
