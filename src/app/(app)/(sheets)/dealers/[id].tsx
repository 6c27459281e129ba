import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DealerSheet } from '@/features/dealers/dealer-sheet';

export default function EditDealerRoute(): ReactElement {
  return <DealerSheet id={useLocalSearchParams<{ id: string }>().id} />;
}
