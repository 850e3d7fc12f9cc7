import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  flushRequests,
  pressControl,
  setOnline,
} from '../../../../dev/testing';
import {renderSettings} from '../../../../dev/testing/settings';
import type {DataExportStatus} from '../../../shared/api';

const POLL_INTERVAL_MS = 1_000;

async function startExport(outcome: DataExportStatus) {
  const environment = await renderSettings();
  environment.account.files.exportOutcome = outcome;
  await pressControl('Export my data');
  return environment;
}

async function waitForPolls(pollCount: number) {
  await advanceTime(pollCount * POLL_INTERVAL_MS);
  await flushRequests();
}

it('shows progress while the export is pending', async () => {
  await startExport('pending');

  await waitForPolls(3);

  expect(screen.getByText('Preparing your file…')).toBeOnTheScreen();
});

it('passes the ready export to the share sheet', async () => {
  jest.setSystemTime(new Date(2027, 2, 15, 12));
  const {services} = await startExport('ready');

  await waitForPolls(1);

  expect(services.shareSheet.sharedFiles).toMatchObject([
    {name: 'witmark-2027-03-15.json', mediaType: 'application/json'},
  ]);
});

it('reports an export that the server could not build', async () => {
  await startExport('failed');

  await waitForPolls(1);

  expect(screen.getByText(/couldn’t export your data/)).toBeOnTheScreen();
});

it('stops polling an export that stays pending', async () => {
  const {api} = await startExport('pending');

  await waitForPolls(92);

  expect(api.listRequests('GET /me/export')).toHaveLength(90);
  expect(screen.getByText(/couldn’t export your data/)).toBeOnTheScreen();
});

it('asks for a connection offline', async () => {
  await setOnline(await renderSettings(), false);

  await pressControl('Export my data');

  expect(screen.getByText(/data. Reconnect/)).toBeOnTheScreen();
});

it('opens no share sheet after the user has left Settings', async () => {
  const {services} = await startExport('ready');

  await pressControl('Back');
  await waitForPolls(2);

  expect(services.shareSheet.sharedFiles).toEqual([]);
});
