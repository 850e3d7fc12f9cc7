import type {ReactElement, ReactNode} from 'react';

import {useTimezoneSync} from '../../entities/user';
import {ReceiptSyncProvider} from '../../features/membership';
import {usePushTokenSync, useReminderSync} from '../../features/reminder';

/** Synchronizes the device and the server while a user is signed in, on every screen. */
export function AccountSync({children}: {children: ReactNode}): ReactElement {
  useTimezoneSync();
  useReminderSync();
  usePushTokenSync();
  return <ReceiptSyncProvider>{children}</ReceiptSyncProvider>;
}
