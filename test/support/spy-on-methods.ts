/** Logs the calls to `methods` of `target`. The benchmark runs outside Jest, so `jest.spyOn` is unavailable. */
export function spyOnMethods(target, methods) {
  const calls = [];
  const originals = {};
  for (const method of methods) {
    originals[method] = target[method];
    target[method] = function (...parameters) {
      const call = {method, parameters};
      calls.push(call);
      call.result = originals[method].apply(this, parameters);
      return call.result;
    };
  }
  return {calls, restore: () => Object.assign(target, originals)};
}
