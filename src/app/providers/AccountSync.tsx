import type {ReactElement, ReactNode} from 'react';

import {useTimezoneSync} from '../../entities/user';

/** Keeps the device and the server in step while a user is signed in, on every screen. */
export function AccountSync({children}: {children: ReactNode}): ReactElement {
  useTimezoneSync();
  return <>{children}</>;
}
