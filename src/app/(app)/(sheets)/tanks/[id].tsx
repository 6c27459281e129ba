import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditTankSheet } from '@/features/tanks/edit-tank-sheet';

export default function EditTankRoute(): ReactElement {
  return <EditTankSheet id={useLocalSearchParams<{ id: string }>().id} />;
}
