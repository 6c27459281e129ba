import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBackend, type Backend } from './backend';
import { baseUrlFor } from './base-url';

export const backend: Backend = createBackend(
  baseUrlFor(Constants.expoConfig?.extra?.apiUrl, {
    isWeb: Platform.OS === 'web',
    isRelease: !__DEV__,
  }),
);
