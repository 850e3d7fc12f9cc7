import type {Account} from '../../../entities/session';

/**
 * Present while the result of a `DELETE /me` is unknown. The server answers 401
 * to a deleted user and to an expired session alike; this key tells them apart.
 */
const PENDING_KEY = 'isDeletionPending';

async function isDeletionPending({storage}: Account): Promise<boolean> {
  return (await storage.getItem(PENDING_KEY)) !== null;
}

/** Deletes the account on the server, then erases its keys on this device. */
export async function deleteAccount(account: Account): Promise<void> {
  const {api, storage} = account;
  // Offline or with an expired session, this fails before any deletion is pending.
  await api.GET('/me');
  // Full storage must not prevent the deletion.
  await storage.setItem(PENDING_KEY, 'true').catch(() => undefined);
  try {
    await api.DELETE('/me');
  } catch (error) {
    await resolvePendingDeletion(account);
    throw error;
  }
  await storage.eraseAll();
}

/**
 * Asks the server for the result of a pending deletion. If the account is gone,
 * the 401 ends the session, which leads to `eraseIfDeletionPending`.
 */
export async function resolvePendingDeletion(account: Account): Promise<void> {
  if (await isDeletionPending(account)) {
    await account.api.GET('/me');
    await account.storage.removeItem(PENDING_KEY);
  }
}

/** For the end of a session. Resolves true if it erased the account's keys. */
export async function eraseIfDeletionPending(
  account: Account,
): Promise<boolean> {
  const isPending = await isDeletionPending(account);
  if (isPending) {
    await account.storage.eraseAll();
  }
  return isPending;
}
