/** Loads the adapter in a build that has the given Firebase apps. */
function loadReporter(firebaseApps) {
  const recordError = jest.fn();
  jest.resetModules();
  jest.doMock('@react-native-firebase/app', () => ({ getApps: () => firebaseApps }));
  jest.doMock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => firebaseApps[0].crashlytics,
    recordError,
  }));
  return { recordError, reporter: jest.requireActual('./crashlyticsReporter').crashlyticsReporter };
}

it('records an error when Firebase is configured', () => {
  const { reporter, recordError } = loadReporter([{ crashlytics: 'instance' }]);

  reporter.reportError(new Error('Render failed'));

  expect(recordError).toHaveBeenCalledWith('instance', new Error('Render failed'));
});

it('drops the report without a Firebase configuration', () => {
  const { reporter, recordError } = loadReporter([]);

  reporter.reportError(new Error('Render failed'));

  expect(recordError).not.toHaveBeenCalled();
});
