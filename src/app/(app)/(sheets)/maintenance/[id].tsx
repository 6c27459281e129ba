import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MaintenanceSheet } from '@/features/service/maintenance-sheet';

export default function EditMaintenanceRoute(): ReactElement {
  return <MaintenanceSheet id={useLocalSearchParams<{ id: string }>().id} />;
}
