import 'expo-router/entry';

import { refreshWhileClosed } from '@/features/startup/upkeep';
import { defineBackgroundRefresh } from '@/platform/background';

defineBackgroundRefresh(refreshWhileClosed);
