import { TestPhone } from '@regnal/dev/test-client';

async function createLockedPhone() {
  const phone = new TestPhone(5);
  phone.server.account = { ...phone.server.account, isUnlocked: false };
  await phone.launch();
  await phone.signIn();
  return phone;
}

function acceptPurchases({ server }) {
  server.account = { ...server.account, isUnlocked: true };
  server.setResponse('POST /purchases', server.account);
}

test('a verified purchase unlocks the account', async () => {
  const phone = await createLockedPhone();
  acceptPurchases(phone);

  await expect(phone.client.purchases.buy()).resolves.toBe('unlocked');

  expect(phone.client.account.store.getState().account.isUnlocked).toBe(true);
});

test('a purchase that the server has not verified unlocks nothing', async () => {
  const phone = await createLockedPhone();
  phone.server.isReachable = false;

  await expect(phone.client.purchases.buy()).resolves.toBe('unverified');

  expect(phone.client.account.store.getState().account.isUnlocked).toBe(false);
});

test('a paid transaction survives a force-quit, and is finished after it is verified', async () => {
  const phone = await createLockedPhone();
  phone.server.isReachable = false;
  await phone.client.purchases.buy();
  phone.server.isReachable = true;
  acceptPurchases(phone);

  await phone.relaunch();

  expect(phone.server.listRequests('POST /purchases')).toHaveLength(1);
  expect(await phone.billing.verify()).toEqual([]);
});

test('a pending purchase is sent when it is approved', async () => {
  const phone = await createLockedPhone();
  phone.billing.outcome = 'pending';
  await phone.client.purchases.buy();
  acceptPurchases(phone);

  await phone.billing.approvePendingPurchase();
  await phone.settle();

  expect(phone.server.listRequests('POST /purchases')).toHaveLength(1);
});

test('a refused transaction rejects with the reason', async () => {
  const phone = await createLockedPhone();
  phone.server.refuseRoute('POST /purchases', 400, 'transaction_invalid');

  await expect(phone.client.purchases.buy()).rejects.toMatchObject({ code: 'transaction_invalid' });
});
