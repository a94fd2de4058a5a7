/** Returns a promise that the test settles later. */
export function createDeferred<Value = unknown>() {
  let resolve: (value: Value) => void;
  let reject: (error: Error) => void;
  const promise = new Promise<Value>((...callbacks) => ([resolve, reject] = callbacks));
  return { promise, resolve: resolve!, reject: reject! };
}
