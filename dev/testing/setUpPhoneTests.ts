import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Dimensions } from 'react-native';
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

// The preset's default is a 750-point window at 200% text.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(async () => {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  jest.useFakeTimers();
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  hideToast();
  await AsyncStorage.clear();
});
