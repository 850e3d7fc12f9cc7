import {act, screen} from '@testing-library/react-native';

import {addSampleProfile} from '../../../dev/samples/profile';
import {
  createEarlyReport,
  droppedReport,
  improvedReport,
  unchangedReport,
} from '../../../dev/samples/progressReports';
import {
  createRootState,
  createTestEnvironment,
  fillField,
  flushRequests,
  pressControl,
  renderApp,
  type TestEnvironment,
} from '../../../dev/testing';
import {changeDeviceTimezone} from '../../../dev/testing/timezone';
import type {Category, ProgressReport} from '../../shared/api';

const REPORT_ROUTE = 'GET /ratings/{category}/progress';

let environment: TestEnvironment;

function renderScreen(category: Category = 'medicine_and_health') {
  return renderApp(
    environment,
    createRootState({name: 'ProgressReport', params: {category}}),
  );
}

async function showReport(report: ProgressReport) {
  environment.account.ratings.reports.medicine_and_health = report;
  await renderScreen();
  await pressControl(/A month ago/);
  await flushRequests();
}

function listRequestedDates() {
  return environment.api
    .listRequests(REPORT_ROUTE)
    .map(({query}) => query.since);
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-03-20T12:00:00Z'));
  environment = createTestEnvironment();
  addSampleProfile(environment);
});

describe('the start date', () => {
  it.each([
    [/A month ago/, '2027-02-18'],
    [/2 weeks ago/, '2027-03-06'],
    [/A week ago/, '2027-03-13'],
    [/I start tomorrow/, '2027-03-21'],
  ])('%s requests the report since %s', async (choice, expectedDate) => {
    await renderScreen();

    await pressControl(choice);

    expect(listRequestedDates()).toEqual([expectedDate]);
  });

  it('counts from the local date after travel', async () => {
    changeDeviceTimezone('Pacific/Auckland');
    await renderScreen();

    await pressControl(/I start tomorrow/);

    expect(listRequestedDates()).toEqual(['2027-03-22']);
  });

  it('can be changed in the date picker', async () => {
    await showReport(improvedReport);

    await pressControl('Start date: Feb 18');
    await pressControl('Pick a date');
    await fillField('Date', '2027-01-05');
    await pressControl('Done');

    expect(listRequestedDates()).toEqual(['2027-02-18', '2027-01-05']);
  });

  it('is kept across a restart', async () => {
    await showReport(improvedReport);
    screen.unmount();

    await renderScreen();

    expect(await screen.findByText('Start date: Feb 18')).toBeOnTheScreen();
  });

  it('is separate for each subject', async () => {
    await showReport(improvedReport);
    screen.unmount();

    await renderScreen('history');

    expect(
      await screen.findByText('When did you start studying?'),
    ).toBeOnTheScreen();
  });

  it('still applies when it cannot be stored, and says so', async () => {
    await renderScreen();
    environment.storage.isFull = true;

    await pressControl(/A month ago/);

    expect(await screen.findByText('Improved')).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t save this date/)).toBeOnTheScreen();
  });
});

it.each([
  [
    'Improved',
    /between \+96 and \+540\. Even the low end is a gain/,
    improvedReport,
  ],
  [
    'No clear change',
    /between −152 and \+284\. That still includes no change/,
    unchangedReport,
  ],
  [
    'Dropped',
    /between −528 and −24\. Even the high end is a loss/,
    droppedReport,
  ],
])(
  'shows %s with its range',
  async (expectedVerdict, expectedRange, report) => {
    await showReport(report);

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
    expect(screen.getByText(expectedRange)).toBeOnTheScreen();
  },
);

it('compares before and after', async () => {
  await showReport(improvedReport);

  expect(
    screen.getByLabelText(
      'Before. Played like a 1,148 player. 13 of 28 correct',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'After. Played like a 1,462 player. 23 of 31 correct',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('+314')).toBeOnTheScreen();
});

describe('when it is too early to tell', () => {
  it('counts the answers still needed after the date', async () => {
    await showReport(createEarlyReport(22, 6));

    expect(screen.getByText('Answer 9 more new questions')).toBeOnTheScreen();
  });

  it('shows no size of change', async () => {
    await showReport(createEarlyReport(22, 6));

    expect(screen.getByText('Too early to tell')).toBeOnTheScreen();
    expect(screen.queryByText('rating points')).toBeNull();
  });

  it('offers a later date for answers missing before the date', async () => {
    await showReport(createEarlyReport(4, 30));

    await pressControl('Pick a later date');

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-02-18');
  });
});

it('recommends the weakest topic', async () => {
  await showReport(improvedReport);

  expect(screen.getByLabelText(/Study next/)).toHaveTextContent(
    /Drugs and Treatments/,
  );
});

it('keeps the verdict when the topics fail to load', async () => {
  environment.api.refuseRoute(
    'GET /ratings/{category}/topics',
    'internal_error',
  );

  await showReport(improvedReport);

  expect(screen.getByText('Improved')).toBeOnTheScreen();
  expect(screen.getByText('We couldn’t load your topics')).toBeOnTheScreen();
});

it('loads the report when the connection returns', async () => {
  await renderScreen();
  act(() => environment.services.network.setOnline(false));
  await pressControl(/A month ago/);
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();

  act(() => environment.services.network.setOnline(true));

  expect(await screen.findByText('Improved')).toBeOnTheScreen();
});
