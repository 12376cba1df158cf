import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type HostInstance, View } from 'react-native';

/** Takes the focus whenever `label` changes, so that a screen reader announces the new screen. */
export function MainRegion({ label, children }: { label: string; children: ReactNode }) {
  const region = useRef<HostInstance>(null);

  // In a layout effect, so that a field that focuses itself afterwards keeps the focus.
  useLayoutEffect(() => {
    region.current?.focus();
  }, [label]);

  return (
    <View ref={region} role="main" aria-label={label} tabIndex={-1} className="flex-1 outline-none">
      {children}
    </View>
  );
}
