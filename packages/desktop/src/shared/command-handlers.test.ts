import { createCommandHandlers } from './command-handlers';
import { COMMAND_NAMES } from './companion-bridge';

test('the allowlist names exactly the commands that have a handler', () => {
  const handlers = createCommandHandlers({}, jest.fn());

  expect(Object.keys(handlers).sort()).toEqual([...COMMAND_NAMES].sort());
});

test.each([
  ['pair', 12_345],
  ['pair', 'A'.repeat(65)],
  ['clearPick', undefined],
  ['pickTrack', { sentenceId: 'sentence-1' }],
  ['executeWarrant', undefined],
  ['executeWarrant', [{ sentenceId: 'sentence-1', persistentId: 7 }]],
])('%s rejects the argument %j', async (name, argument) => {
  const command = jest.fn();
  const handlers = createCommandHandlers({ [name]: command }, jest.fn());

  await expect(handlers[name](argument)).rejects.toThrow();
  expect(command).not.toHaveBeenCalled();
});

test('openAutomationSettings takes no address from the renderer', async () => {
  const openAutomationSettings = jest.fn();

  await createCommandHandlers({}, openAutomationSettings).openAutomationSettings('file:///');

  expect(openAutomationSettings).toHaveBeenCalledWith();
});
