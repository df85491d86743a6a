import type { Billing } from '@tallygrove/frontend/src/features/pro/billing';
import type { KeyValueStore } from '@tallygrove/frontend/src/services';
import { addMonths } from 'date-fns/addMonths';
import { formatFakeReceipt } from '../fakes/fakeReceipt';

const RECEIPT_KEY = 'dev/storeReceipt';

/** A store in which every purchase succeeds. */
export function createFakeBilling(keyValueStore: KeyValueStore): Billing {
  return {
    offerings: async () => [
      { plan: 'monthly', priceMinor: 299, currency: 'USD' },
      { plan: 'yearly', priceMinor: 2399, currency: 'USD' },
    ],
    async purchase(plan, userId) {
      const receipt = formatFakeReceipt(userId, addMonths(new Date(), plan === 'yearly' ? 12 : 1));
      await keyValueStore.writeMany([[RECEIPT_KEY, receipt]]);
      return { store: 'app_store', receipt };
    },
    async restore() {
      const [receipt] = await keyValueStore.readMany([RECEIPT_KEY]);
      return receipt ? { store: 'app_store', receipt } : null;
    },
  };
}
