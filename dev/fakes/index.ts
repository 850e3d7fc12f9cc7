export * from './device';
export * from './FakeAppleSignIn';
export * from './FakeBilling';
export * from './FakeDateTimeDialog';
export * from './FakeNetwork';
export * from './FakePush';
export * from './fakeServices';
export * from './storage';
