/**
 * Wraps `callback` so that its failure on an unusual page never reaches the
 * page's own code or error handlers.
 *
 * @template {Function} Callback
 * @param {Callback} callback
 * @returns {Callback} Returns undefined where `callback` throws.
 */
export function isolateErrors(callback) {
  return (...args) => {
    try {
      return callback(...args);
    } catch {
      return undefined;
    }
  };
}

const originalByObserver = new WeakMap();

// A Proxy keeps the function's name and length.
function createObserver(original, onCall, getStateBefore) {
  const notify = isolateErrors(onCall);
  const getState = getStateBefore && isolateErrors(getStateBefore);
  const observer = new Proxy(original, {
    apply(target, receiver, args) {
      const stateBefore = getState?.();
      const result = Reflect.apply(target, receiver, args);
      return notify({receiver, args, result, stateBefore}) ?? result;
    },
  });
  originalByObserver.set(observer, original);
  return observer;
}

/**
 * Calls `onCall` after each call of a method that does not throw. A value that
 * `onCall` returns replaces the result. A missing or read-only method is skipped.
 *
 * @param {object | undefined} owner
 * @param {string} name
 * @param {(call: {receiver: any, args: any[], result: any, stateBefore: any}) => unknown} onCall
 * @param {() => unknown} [getStateBefore] Runs before the method, and gives `stateBefore`.
 */
export function observeMethod(owner, name, onCall, getStateBefore) {
  if (typeof owner?.[name] === 'function') {
    Reflect.set(
      owner,
      name,
      createObserver(owner[name], onCall, getStateBefore),
    );
  }
}

/**
 * The source text of a Proxy lacks the function's name, and libraries compare
 * that text to decide whether `fetch` is the browser's own.
 */
export function preserveSourceText() {
  const {toString} = Function.prototype;
  observeMethod(Function.prototype, 'toString', ({receiver}) => {
    const original = originalByObserver.get(receiver);
    return original && Reflect.apply(toString, original, []);
  });
}

/**
 * Calls `onCall` after each assignment to an accessor property.
 *
 * @param {object} owner
 * @param {string} name
 * @param {(call: {receiver: any}) => void} onCall
 */
export function observeSetter(owner, name, onCall) {
  const {set} = Object.getOwnPropertyDescriptor(owner, name);
  Reflect.defineProperty(owner, name, {set: createObserver(set, onCall)});
}

/**
 * @param {() => void} callback
 * @param {number} delayMs
 * @returns {number} A timer id.
 */
export function runLater(callback, delayMs) {
  return setTimeout(isolateErrors(callback), delayMs);
}
