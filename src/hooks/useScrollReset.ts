import { useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref for a ScrollView that returns to its top whenever `stepName` changes. */
export function useScrollReset(stepName: string | undefined) {
  const scrollViewRef = useRef<ScrollView>(null);
  const previousStepName = useRef(stepName);

  useLayoutEffect(() => {
    if (stepName === previousStepName.current) return;
    previousStepName.current = stepName;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepName]);

  return scrollViewRef;
}
