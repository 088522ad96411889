import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { setUpTests } from 'react-native-reanimated';

import { hideToast } from '@/store/useToastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// expo-router's testing library forces Reanimated's mock, under which gestures do not complete.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

setUpTests();

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  hideToast();
  await AsyncStorage.clear();
});
