import 'expo-router/entry';
import '@/platform/browser-back';

import { refreshWhileClosed } from '@/features/startup/upkeep';
import { defineBackgroundRefresh } from '@/platform/background';

defineBackgroundRefresh(refreshWhileClosed);
