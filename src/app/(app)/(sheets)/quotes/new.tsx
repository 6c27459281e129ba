import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuoteSheet } from '@/features/dealers/quote-sheet';

export default function NewQuoteRoute(): ReactElement {
  return <QuoteSheet params={useLocalSearchParams()} />;
}
