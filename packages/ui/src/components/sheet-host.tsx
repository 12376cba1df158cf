import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/**
 * Draws the sheets of `children` above them, and hides `children` from screen readers meanwhile.
 * `accessibilityViewIsModal` cannot: it hides only siblings, and only on iOS.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={sheetCount > 0} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useContext(SheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
