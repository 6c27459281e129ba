import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DealerSheet } from '@/features/dealers/dealer-sheet';

export default function NewDealerRoute(): ReactElement {
  return <DealerSheet fuel={useLocalSearchParams<{ fuel?: string }>().fuel} />;
}
