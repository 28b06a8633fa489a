import { AccessibilityInfo } from 'react-native';
import { createStore } from '@/utils/store';
import { useStoreValue } from './use-store-value';

const reducedMotionStore = createStore(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotionStore.setValue);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotionStore.setValue);

/** The phone's Reduce Motion or Remove animations setting. */
export function useIsMotionReduced(): boolean {
  return useStoreValue(reducedMotionStore);
}
