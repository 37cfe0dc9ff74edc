import type { UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod/v3';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/core/services';
import type { Product } from '@/core/services/billing';
import type { StoredValue } from '@/lib/database/storedValues';
import { readStoredValue, writeStoredValue } from '@/lib/database/storedValues';

import { useIsSample } from './useSession';

const STORED_PRODUCTS: StoredValue<Product[]> = {
  key: 'products',
  scope: 'device',
  schema: z.array(
    z.object({
      id: z.string(),
      period: z.enum(['monthly', 'yearly']),
      displayPrice: z.string(),
      trialDayCount: z.number().nullable(),
    }),
  ),
};

async function fetchProducts({ billing, database }: Services): Promise<Product[]> {
  const products = await billing.getProducts();
  await writeStoredValue(database, STORED_PRODUCTS, products);
  return products;
}

async function readStoredProducts({ database }: Services): Promise<Product[]> {
  return (await readStoredValue(database, STORED_PRODUCTS)) ?? [];
}

/** Sample mode makes no request, so it reads the plans that Welcome stored. The list is empty when there are none. */
export function useProducts(): UseQueryResult<Product[]> {
  const services = useServices();
  const isSample = useIsSample();
  return useQuery({
    queryKey: ['products', isSample],
    queryFn: () => (isSample ? readStoredProducts(services) : fetchProducts(services)),
  });
}
