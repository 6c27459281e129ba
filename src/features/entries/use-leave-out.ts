import { useMemo } from 'react';

import { toast, toastProblem } from '@/components/ui/toast';
import { newId } from '@/platform/ids';
import { dropWhere, put } from '@/storage/changes';
import { useSave } from '@/store/hooks';

type Stretch = { from: number; to: number };

/** Leaves a span out of the forecast, or puts it back. Both tell the user how it went. */
export function useLeaveOut(tankId: string): {
  leaveOut: (span: Stretch) => void;
  putBack: (span: { omissionIds: readonly string[] }) => void;
} {
  const save = useSave();
  return useMemo(
    () => ({
      leaveOut: ({ from, to }) =>
        save(put('omissions', { id: newId(), tankId, from, to, reason: 'user' })).then(
          () => toast('Left out of the forecast'),
          toastProblem,
        ),
      putBack: ({ omissionIds }) =>
        save(dropWhere('omissions', ({ id }) => omissionIds.includes(id))).then(
          () => toast('Back in the forecast'),
          toastProblem,
        ),
    }),
    [save, tankId],
  );
}
