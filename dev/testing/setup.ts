import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { useCheckRequestStore } from '@/store/checkRequest';
import { useConnectionStore } from '@/store/connection';
import { useDemoModeStore } from '@/store/demoMode';
import { clearNoteDrafts } from '@/store/noteDrafts';
import { useAutoStartStore } from '@/store/liveActivityAutoStart';
import { useSelectedCarStore } from '@/store/selectedCar';
import { useSessionStore } from '@/store/session';
import { useThemeStore } from '@/store/theme';

import './libraryWarnings';

configure({ asyncUtilTimeout: 10_000 });

// With its default timer, React Query would notify components after the act() scope that caused the change has ended.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  useAutoStartStore.setState(useAutoStartStore.getInitialState());
  useCheckRequestStore.setState(useCheckRequestStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useDemoModeStore.setState(useDemoModeStore.getInitialState());
  useSelectedCarStore.setState(useSelectedCarStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useThemeStore.setState(useThemeStore.getInitialState());
  clearNoteDrafts();
  await AsyncStorage.clear();
});
