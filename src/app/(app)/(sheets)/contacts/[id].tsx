import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactSheet } from '@/features/service/contact-sheet';

export default function EditContactRoute(): ReactElement {
  return <ContactSheet id={useLocalSearchParams<{ id: string }>().id} />;
}
