import {useEffect} from 'react';

import {useServices} from './services';

/** Deletes the shared files at mount. The app calls it whenever nobody is signed in. */
export function useSharedFileDeletion(): void {
  const {shareSheet} = useServices();
  useEffect(() => {
    // The next signed-out start repeats a deletion that fails.
    shareSheet.deleteSharedFiles().catch(() => undefined);
  }, [shareSheet]);
}
