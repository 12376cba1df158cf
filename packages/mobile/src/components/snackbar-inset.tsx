import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { addSnackbarInset } from '../stores/snackbar-store';

interface SnackbarInsetProps extends ViewProps {
  className?: string;
  /** The free space below the controls, down to the tab bar or the edge of the window. */
  bottomMargin?: number;
}

/** Wraps controls at the bottom of a screen, so that a snackbar does not cover them. */
export function SnackbarInset({ bottomMargin = 0, ...props }: SnackbarInsetProps) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused) return addSnackbarInset(height + bottomMargin);
  }, [height, bottomMargin, isFocused]);

  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
