/** React Native's own handler still runs afterwards, and closes the app if the error is fatal. */
export function onUncaughtError(listener: (error: unknown) => void): () => void {
  const usualHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usualHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usualHandler);
}
