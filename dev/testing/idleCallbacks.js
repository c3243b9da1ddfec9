// React Native's Jest preset lacks `requestIdleCallback`. Here the app is idle when a test says so.
const callbacksById = new Map();
let lastId = 0;

global.requestIdleCallback = callback => {
  callbacksById.set(++lastId, callback);
  return lastId;
};
global.cancelIdleCallback = id => callbacksById.delete(id);

export function runIdleCallbacks() {
  const callbacks = [...callbacksById.values()];
  callbacksById.clear();
  callbacks.forEach(callback => callback());
}
