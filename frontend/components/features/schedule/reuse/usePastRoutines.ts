import { useState } from 'react';

import { useAction, type Action } from '@/hooks/useAction';
import type { QueryStatus } from '@/services/api/baseApi';
import { api, useListPastRoutinesQuery, type PastRoutine, type PastRoutinePage } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

interface PastRoutines {
  pastRoutines: PastRoutine[] | undefined;
  query: QueryStatus;
  /** Null after the last page. */
  nextPageRequest: Action<[]> | null;
}

/** Pages through the history. The first page stays live; when its cursor changes, the later pages load again. */
export function usePastRoutines(learnerId: string): PastRoutines {
  const dispatch = useAppDispatch();
  const query = useListPastRoutinesQuery({ learnerId });
  const [pageByCursor, setPageByCursor] = useState<Record<string, PastRoutinePage>>({});

  function collectPages(page: PastRoutinePage | undefined): PastRoutinePage[] {
    if (!page) return [];
    return page.next_cursor === null ? [page] : [page, ...collectPages(pageByCursor[page.next_cursor])];
  }
  const pages = collectPages(query.data);
  const nextCursor = pages.at(-1)?.next_cursor;

  const pageRequest = useAction(async (cursor: string) => {
    const request = api.endpoints.listPastRoutines.initiate({ learnerId, cursor }, { subscribe: false });
    const page = await dispatch(request).unwrap();
    setPageByCursor((previousPages) => ({ ...previousPages, [cursor]: page }));
  });

  return {
    pastRoutines: query.data && pages.flatMap(({ results }) => results),
    query,
    nextPageRequest: nextCursor ? { ...pageRequest, runAction: () => pageRequest.runAction(nextCursor) } : null,
  };
}
