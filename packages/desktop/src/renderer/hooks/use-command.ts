import { useState } from 'react';

/** Returns a function that starts `command`, and whether it is running. */
export function useCommand(command: () => Promise<void>): [() => void, boolean] {
  const [isRunning, setIsRunning] = useState(false);

  function runCommand() {
    setIsRunning(true);
    void command().finally(() => setIsRunning(false));
  }

  return [runCommand, isRunning];
}
