import { createBillingService, storeOfBuild } from './billingApi.js';
import { createTestStore } from './testStore.js';

const CALLS = ['getPrice', 'buy', 'restore'];

afterEach(() => {
  jest.useRealTimers();
  delete globalThis.__DEV__;
  delete process.env.EXPO_PUBLIC_TEST_STORE;
});

test('the test store has a fixed price, and restores only what was bought', async () => {
  const billing = createBillingService(createTestStore());
  expect(await billing.getPrice()).toBe('$4.99');
  expect(await billing.restore()).toMatchObject({ pro: false, transactionId: null });

  const bought = await billing.buy();
  expect(bought).toEqual({
    pro: true,
    transactionId: expect.any(String),
    verifiedAt: expect.any(Number),
  });
  expect(await billing.restore()).toMatchObject({ pro: true, transactionId: bought.transactionId });
});

test.each(['cancelled', 'unavailable'])('a purchase that ends %s buys nothing', async (kind) => {
  const store = createTestStore();
  const billing = createBillingService(store);
  store.answerWith(kind);
  await expect(billing.buy()).rejects.toMatchObject({ kind });
  store.answerWith('success');
  expect((await billing.restore()).pro).toBe(false);
});

test.each(CALLS)('%s gives up on a silent store after 10 seconds, and no sooner', async (call) => {
  jest.useFakeTimers();
  const store = createTestStore();
  store.answerWith('timeout');
  const onFailure = jest.fn();
  createBillingService(store)[call]().catch(onFailure);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unavailable' }));
});

test("a store's own error is reported as unavailable", async () => {
  const buy = () => {
    throw new Error('BILLING_UNAVAILABLE');
  };
  await expect(createBillingService({ buy }).buy()).rejects.toMatchObject({ kind: 'unavailable' });
});

test('nothing that identifies the buyer is kept from a receipt', async () => {
  const entitlement = { pro: true, transactionId: '1', verifiedAt: 2 };
  const buy = async () => ({ ...entitlement, account: 'buyer@example.com' });
  expect(await createBillingService({ buy }).buy()).toEqual(entitlement);
});

test.each(CALLS)('in a release build %s is unavailable', async (call) => {
  globalThis.__DEV__ = false;
  const billing = createBillingService(storeOfBuild());
  expect(billing.isTestStore).toBe(false);
  await expect(billing[call]()).rejects.toMatchObject({ kind: 'unavailable' });
});

test('a development build, or a release that asks for it, uses the test store', () => {
  globalThis.__DEV__ = true;
  expect(createBillingService(storeOfBuild()).isTestStore).toBe(true);
  globalThis.__DEV__ = false;
  process.env.EXPO_PUBLIC_TEST_STORE = '1';
  expect(createBillingService(storeOfBuild()).isTestStore).toBe(true);
});
