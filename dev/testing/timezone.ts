const {DateTimeFormat} = Intl;
let formatterSpy: jest.SpyInstance | undefined;

afterEach(() => formatterSpy?.mockRestore());

/** Changes the time zone for one test as Hermes does: for Intl, but not for Date. */
export function changeDeviceTimezone(timeZone: string): void {
  formatterSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locales, options) => new DateTimeFormat(locales, {timeZone, ...options}),
    );
}
