export interface Versions<Value> {
  /** The version from which both sides started. */
  base: Value;
  local: Value;
  remote: Value;
}

/** Inserts each ID that only `sourceIds` has before its successor there, or last when it has none. */
export function insertMissingIds(orderedIds: readonly string[], sourceIds: readonly string[]): string[] {
  const result = [...orderedIds];
  let successorIndex = result.length;
  for (const id of [...sourceIds].reverse()) {
    if (result.includes(id)) successorIndex = result.indexOf(id);
    else result.splice(successorIndex, 0, id);
  }
  return result;
}

/**
 * Orders the IDs of both sides. Each pair that either side swapped stays swapped. When those swaps
 * contradict each other, the local order is kept and `hasConflict` is true.
 */
export function mergeOrder({ base, local, remote }: Versions<string[]>): { ids: string[]; hasConflict: boolean } {
  function isBefore(firstId: string, secondId: string): boolean {
    const isBeforeIn = (ids: string[]): boolean => ids.indexOf(firstId) < ids.indexOf(secondId);
    return isBeforeIn(local) === isBeforeIn(base) ? isBeforeIn(remote) : isBeforeIn(local);
  }

  const sharedIds = local.filter((id) => base.includes(id) && remote.includes(id));
  const getRank = (id: string): number => sharedIds.filter((otherId) => isBefore(otherId, id)).length;
  // The pairwise order has a cycle exactly when two IDs have the same number of predecessors.
  const hasConflict = new Set(sharedIds.map(getRank)).size < sharedIds.length;
  const sharedOrder = hasConflict
    ? sharedIds
    : [...sharedIds].sort((first, second) => getRank(first) - getRank(second));
  return { ids: insertMissingIds(insertMissingIds(sharedOrder, local), remote), hasConflict };
}
