import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 30;
const STEP_MS = 40;

/** `fraction` eases from 0 to 1 after mounting. With reduced motion it is always 1. */
export function useCountUp(): { fraction: number; isFinished: boolean } {
  const isMotionReduced = useReducedMotion();
  const [stepIndex, setStepIndex] = useState(0);
  const isFinished = stepIndex === STEP_COUNT;

  useEffect(() => {
    if (isFinished) return;
    const advance = () => setStepIndex((index) => Math.min(index + 1, STEP_COUNT));
    const timer = setInterval(advance, STEP_MS);
    return () => clearInterval(timer);
  }, [isFinished]);

  return { fraction: isMotionReduced ? 1 : 1 - (1 - stepIndex / STEP_COUNT) ** 3, isFinished };
}
