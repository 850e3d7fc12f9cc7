import {type ApiClient, readData} from '../../../shared/api';
import type {SharedFile} from '../../../shared/services';
import {toLocalDate} from '../../../shared/time';

const POLL_INTERVAL_MS = 1_000;
const MAX_POLL_COUNT = 90;

function waitForNextPoll(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
}

/**
 * Starts an export, polls until the server has built it, and downloads it.
 * Resolves null if `isCancelled` becomes true first.
 */
export async function fetchDataExport(
  api: ApiClient,
  isCancelled: () => boolean,
): Promise<SharedFile | null> {
  let dataExport = await readData(api.POST('/me/export'));
  let pollCount = 0;
  while (dataExport.status === 'pending' && pollCount < MAX_POLL_COUNT) {
    await waitForNextPoll();
    if (isCancelled()) {
      return null;
    }
    dataExport = await readData(api.GET('/me/export'));
    pollCount += 1;
  }
  if (dataExport.status !== 'ready') {
    throw new Error(
      `data export has status=${dataExport.status} after pollCount=${pollCount}`,
    );
  }

  const content = await readData(api.GET('/me/export/file', {parseAs: 'blob'}));
  const name = `witmark-${toLocalDate(dataExport.requestedAt)}.json`;
  return isCancelled() ? null : {name, mediaType: 'application/json', content};
}
