import { Button, type ButtonProps } from '@regnal/ui';

import { useTrackedAction } from '../hooks/use-action';
import { ActionError } from './action-error';

interface ActionButtonProps extends Omit<ButtonProps, 'isLoading' | 'onPress'> {
  action(): Promise<unknown>;
}

/** Runs `action` with a spinner, and shows its failure above the button. */
export function ActionButton({ action, ...props }: ActionButtonProps) {
  const { runAction, isRunning, errorCode } = useTrackedAction();

  return (
    <>
      <ActionError errorCode={errorCode} />
      <Button {...props} isLoading={isRunning} onPress={() => runAction(action)} />
    </>
  );
}
