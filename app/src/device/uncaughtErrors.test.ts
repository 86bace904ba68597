import '@react-native/js-polyfills/error-guard';

import { onUncaughtError } from './uncaughtErrors';

const error = new Error('Uncaught');

test('an uncaught error is heard, and still reaches React Native’s own handler', () => {
  const listener = jest.fn();
  onUncaughtError(listener);

  expect(() => ErrorUtils.reportFatalError(error)).toThrow(error);
  expect(listener).toHaveBeenCalledWith(error);
});

test('a listener that has stopped hears nothing', () => {
  const listener = jest.fn();
  onUncaughtError(listener)();

  expect(() => ErrorUtils.reportFatalError(error)).toThrow(error);
  expect(listener).not.toHaveBeenCalled();
});
