import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { toRequestError } from '@/services/api/errors';

import { useAction, type Action } from './useAction';

/**
 * Validates and submits a form whose field names are the API's. The server's field errors appear
 * beside their fields; any other failure becomes the action's `error`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
): Action<[]> {
  return useAction(async () => {
    try {
      await form.handleSubmit(submitValues)();
    } catch (error) {
      const fieldErrors = Object.entries(toRequestError(error).fields).filter(
        ([name]) => typeof get(form.getValues(), name) === 'string',
      );
      if (fieldErrors.length === 0) throw error;
      for (const [name, messages] of fieldErrors)
        form.setError(name as FieldPath<Values>, { message: messages.join(' ') });
    }
  });
}
