import type { MigrationManifest } from 'redux-persist';

import type { StoredSliceName } from './schemas';

/** Increment with each incompatible change to `storedSchemas`, and add that version's migration below. */
export const STORAGE_VERSION = 1;

export const migrationsBySlice: Partial<Record<StoredSliceName, MigrationManifest>> = {};
