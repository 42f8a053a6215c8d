/** Returns an Expo module with the given functions, plus emit() to send one of its events. */
export function createNativeModuleMock(functions) {
  const subscriptions = new Set();
  return {
    ...functions,
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(eventName, payload) {
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(payload));
    },
  };
}
