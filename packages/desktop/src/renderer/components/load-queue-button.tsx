import { Button, type ButtonProps } from '@regnal/ui';

import { useBridge } from '../hooks/use-bridge';
import { useCommand } from '../hooks/use-command';

export function LoadQueueButton(props: Omit<ButtonProps, 'isLoading' | 'onPress'>) {
  const bridge = useBridge();
  const [loadQueue, isLoading] = useCommand(() => bridge.loadQueue());
  return <Button {...props} isLoading={isLoading} onPress={loadQueue} />;
}
