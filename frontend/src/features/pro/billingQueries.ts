import type { BillingStatus, Store } from '@tallygrove/core/api/billingSchemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/createApiClient';
import { useSession } from '../../session/SessionContext';
import { useIsOffline, useUser } from '../../store/hooks';
import type { Billing, Offering } from './billing';

function fetchBillingStatus(api: ApiClient): Promise<BillingStatus> {
  return api.request({ url: '/billing/status' });
}

/** The list is empty when the server cannot verify a purchase, so that nobody pays for nothing. */
export function useOfferings(billing: Billing): UseQueryResult<Offering[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['offerings'],
    queryFn: async () =>
      (await fetchBillingStatus(api)).canVerifyPurchases ? billing.offerings() : [],
    enabled: !useIsOffline(),
  });
}

/** Returns the store that bills the user. Null for a support grant, and until the server answers. */
export function useActiveStore(): Store | null {
  const { api } = useSession();
  const { proExpiresAt } = useUser();
  const { data } = useQuery({
    queryKey: ['billingStatus', proExpiresAt],
    queryFn: () => fetchBillingStatus(api),
    enabled: !useIsOffline(),
  });
  return data?.activeStore ?? null;
}
