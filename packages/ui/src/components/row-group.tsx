import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';

/** A card with a rule between its children, inset to align with a `SettingsRow` label. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="ml-12 h-px bg-divider" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
