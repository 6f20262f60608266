import pTimeout from 'p-timeout';
import { STORE_TIMEOUT_MS } from '../constants.js';
import { failure, kindOf } from '../failure.js';
import { appStore } from './appStore.js';

async function ask(call) {
  try {
    return await pTimeout(call(), { milliseconds: STORE_TIMEOUT_MS });
  } catch (error) {
    throw failure(kindOf(error, ['unavailable', 'cancelled']), error);
  }
}

// Only these three fields are kept, whatever else a store's receipt holds.
const entitlementOf = (receipt) => ({
  pro: receipt?.pro === true,
  transactionId: receipt?.transactionId ?? null,
  verifiedAt: receipt?.verifiedAt ?? null,
});

/** BillingService over any store. Every call settles in time, and fails as one of two kinds. */
export const createBillingService = (store) => ({
  isTestStore: store.isTestStore === true,
  getPrice: () => ask(() => store.getPrice()),
  buy: () => ask(() => store.buy()).then(entitlementOf),
  restore: () => ask(() => store.restore()).then(entitlementOf),
});

/** The store that this build sells through. */
export function storeOfBuild() {
  // Metro folds this condition, and drops the stand-in from a release only if it is required here.
  if (__DEV__ || process.env.EXPO_PUBLIC_TEST_STORE === '1') {
    return require('./testStore.js').createTestStore();
  }
  return appStore;
}
