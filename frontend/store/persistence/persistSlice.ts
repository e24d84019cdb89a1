import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type Storage } from 'redux-persist';
import type * as z from 'zod/mini';

import { migrationsBySlice, STORAGE_VERSION } from './migrations';
import { storedSchemas, type StoredSliceName } from './schemas';

/** Stores a slice under its own key. Data that fails validation resets that slice and no other. */
export function persistSlice<Name extends StoredSliceName, State extends z.infer<(typeof storedSchemas)[Name]>>(
  { name, reducer }: { name: Name; reducer: Reducer<State> },
  storage: Storage,
): Reducer<State> {
  const schema = storedSchemas[name];
  const migrateState = createMigrate(migrationsBySlice[name] ?? {});
  // The cast hides redux-persist's `_persist` bookkeeping key from the state type.
  return persistReducer(
    {
      key: name,
      // Secure storage rejects the ":" of the default prefix.
      keyPrefix: 'pictostep.',
      version: STORAGE_VERSION,
      storage,
      whitelist: Object.keys(schema.shape),
      // The default timeout would overwrite stored data with the initial state after a slow read.
      timeout: 0,
      async migrate(storedState, version) {
        const state = await migrateState(storedState, version);
        return schema.safeParse(state).success ? state : undefined;
      },
    },
    reducer,
  ) as unknown as Reducer<State>;
}
