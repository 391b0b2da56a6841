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

// A Proxy keeps the function's name, length and native-looking source text.
function createObserver(original, onCall) {
  const notify = isolateErrors(onCall);
  return new Proxy(original, {
    apply(target, receiver, args) {
      const result = Reflect.apply(target, receiver, args);
      return notify({receiver, args, result}) ?? result;
    },
  });
}

/**
 * Calls `onCall` after each call of a method that does not throw. A value that
 * `onCall` returns replaces the result. A missing method is skipped.
 *
 * @param {object | undefined} owner
 * @param {string} name
 * @param {(call: {receiver: any, args: any[], result: any}) => unknown} onCall
 */
export function observeMethod(owner, name, onCall) {
  if (typeof owner?.[name] === 'function') {
    owner[name] = createObserver(owner[name], onCall);
  }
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
  Object.defineProperty(owner, name, {set: createObserver(set, onCall)});
}

/**
 * @param {() => void} callback
 * @param {number} delayMs
 * @returns {number} A timer id.
 */
export function runLater(callback, delayMs) {
  return setTimeout(isolateErrors(callback), delayMs);
}
