import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useAccount} from '../../../entities/session';

const RECEIPT_KEY = 'unconfirmedReceipt';

interface UnconfirmedReceipt {
  isLoaded: boolean;
  unconfirmedReceipt: string | null;
  saveReceipt(receipt: string): Promise<void>;
  /** Does nothing unless `receipt` is the unconfirmed one. */
  clearReceipt(receipt: string): Promise<void>;
}

/**
 * The receipt of a payment that the server has not answered yet. A failed write
 * is ignored: it must not block the upload, and the store keeps the receipt too.
 */
export function useUnconfirmedReceipt(): UnconfirmedReceipt {
  const {storage} = useAccount();
  const queryClient = useQueryClient();
  const {data: unconfirmedReceipt = null, isPending} = useQuery({
    queryKey: [RECEIPT_KEY],
    queryFn: () => storage.getItem(RECEIPT_KEY),
    staleTime: Infinity,
  });

  async function saveReceipt(receipt: string): Promise<void> {
    queryClient.setQueryData([RECEIPT_KEY], receipt);
    await storage.setItem(RECEIPT_KEY, receipt).catch(() => undefined);
  }

  async function clearReceipt(receipt: string): Promise<void> {
    if (queryClient.getQueryData([RECEIPT_KEY]) === receipt) {
      queryClient.setQueryData([RECEIPT_KEY], null);
      await storage.removeItem(RECEIPT_KEY).catch(() => undefined);
    }
  }

  return {isLoaded: !isPending, unconfirmedReceipt, saveReceipt, clearReceipt};
}
