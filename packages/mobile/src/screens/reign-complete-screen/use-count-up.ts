import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 30;
const STEP_MS = 40;

/** Returns a fraction that eases from 0 to 1 after mounting. With reduced motion it is 1. */
export function useCountUp(): number {
  const [stepIndex, setStepIndex] = useState(useReducedMotion() ? STEP_COUNT : 0);

  useEffect(() => {
    if (stepIndex === STEP_COUNT) return;
    const timer = setTimeout(() => setStepIndex(stepIndex + 1), STEP_MS);
    return () => clearTimeout(timer);
  }, [stepIndex]);

  return 1 - (1 - stepIndex / STEP_COUNT) ** 3;
}
