import { useState } from 'react';

import type { Collection, RecordOf } from '@/storage/log-format';

import { useAppStore } from './hooks';

/** The record that a form was opened on. It stays put while the form saves or deletes it. */
export function useOpenedRecord<C extends Collection>(
  collection: C,
  id: string | undefined,
): RecordOf<C> | undefined {
  const store = useAppStore();
  const [record] = useState(() => {
    const records = store.getState().log[collection] as readonly RecordOf<C>[];
    return id === undefined ? undefined : records.find((each) => each.id === id);
  });
  return record;
}
