import { useNavigation } from '@react-navigation/native';

import { useRequireUnlock } from './use-require-unlock';

/** Returns a function that opens the card of reign `reignNumber`, or of the whole register. */
export function useOpenShareCard(): (reignNumber?: number) => void {
  const navigation = useNavigation();
  const requireUnlock = useRequireUnlock();
  return (reignNumber) =>
    requireUnlock('shareCard', () =>
      navigation.navigate('ShareCard', reignNumber === undefined ? undefined : { reignNumber }),
    );
}
