import { yieldToEventLoop } from './batches';
import { CoalescedTask, TaskQueue } from './task-queue';

test('a task starts after the one before it has finished', async () => {
  const queue = new TaskQueue();
  const events = [];

  void queue.run(() => yieldToEventLoop().then(() => events.push('first')));
  await queue.run(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('a failed task does not block the next', async () => {
  const queue = new TaskQueue();

  await expect(queue.run(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  await expect(queue.run(async () => 'done')).resolves.toBe('done');
});

test('requests made during a run share one further run', async () => {
  const run = jest.fn(yieldToEventLoop);
  const task = new CoalescedTask(run);
  void task.run();
  await Promise.resolve();

  await Promise.all([task.run(), task.run(), task.run()]);

  expect(run).toHaveBeenCalledTimes(2);
});
