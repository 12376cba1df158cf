import { createTestPhone } from '@regnal/dev/test-client';

test('a clock that was set back does not end a reign before its start', async () => {
  const phone = await createTestPhone(2);
  phone.clock.setTime(phone.clock.now() - 3_600_000);

  await phone.skipSongs(2);

  const { startedAt, endedAt } = phone.client.reign.store.getState().current;
  expect(endedAt).toBe(startedAt);
});
