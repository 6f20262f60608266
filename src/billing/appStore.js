import { failure } from '../failure.js';

const notConnected = async () => {
  throw failure('unavailable');
};

/**
 * The one place where App Store or Google Play billing connects: see docs/billing.md.
 * None is connected, so a release build sells nothing and grants nothing.
 */
export const appStore = { getPrice: notConnected, buy: notConnected, restore: notConnected };
