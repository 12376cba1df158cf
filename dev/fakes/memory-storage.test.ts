import { describeSessionStoreContract, describeStorageContract } from '@regnal/core/testing';

import { flushMicrotasks } from './fake-clock';
import { MemorySessionStore } from './memory-session-store';
import { MemoryStorage } from './memory-storage';

const PUT = { type: 'put', collection: 'outbox', key: 'a', value: '1' } as const;

describeStorageContract('MemoryStorage', {
  createStorage: () => new MemoryStorage(),
  hasLibrary: true,
});

describeSessionStoreContract('MemorySessionStore', () => new MemorySessionStore());

it('applies nothing of a write that onBeforeWrite fails', async () => {
  const port = new MemoryStorage();
  const { records } = await port.openUserStorage('user');
  port.onBeforeWrite = () => {
    throw new Error('Disk full');
  };

  await expect(records.commit([PUT])).rejects.toThrow('Disk full');
  expect(await records.readRecord('outbox', 'a')).toBeNull();
});

it('neither applies nor settles the write at which it crashes', async () => {
  const port = new MemoryStorage();
  const { records } = await port.openUserStorage('user');
  const onSettled = jest.fn();
  port.onBeforeWrite = () => port.crash();

  void records.commit([PUT]).finally(onSettled);
  await flushMicrotasks();

  const reopened = await port.openUserStorage('user');
  expect(await reopened.records.readRecord('outbox', 'a')).toBeNull();
  expect(onSettled).not.toHaveBeenCalled();
});
