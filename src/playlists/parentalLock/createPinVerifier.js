import {toHex} from '@exodus/bytes/hex.js';

export const PIN_LENGTH = 4;
export const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 60_000;
const PIN_RECORD_NAME = 'parentalPin';

const SALT_BYTE_COUNT = 16;
const NO_FAILURES = {failedAttemptCount: 0, lockoutEndsAt: 0};

const isValidPinRecord = record =>
  typeof record.salt === 'string' &&
  typeof record.hash === 'string' &&
  Number.isInteger(record.failedAttemptCount) &&
  Number.isFinite(record.lockoutEndsAt);

/**
 * Keeps the PIN's salted hash and counts wrong attempts. Publishes `hasPin`,
 * `isPinUnreadable`, `failedAttemptCount` and `lockoutEndsAt` to `store`.
 */
export function createPinVerifier({store, storage, crypto}) {
  let credential = null;

  const computeHash = (salt, pin) => crypto.computeSha256(`${salt}:${pin}`);

  function saveFailures(failures) {
    store.setState(failures);
    return storage.writeRecord(PIN_RECORD_NAME, {...credential, ...failures});
  }

  function countFailure() {
    const failedAttemptCount = store.getState().failedAttemptCount + 1;
    return saveFailures(
      failedAttemptCount < MAX_ATTEMPT_COUNT
        ? {failedAttemptCount, lockoutEndsAt: 0}
        : {failedAttemptCount: 0, lockoutEndsAt: Date.now() + LOCKOUT_MS},
    );
  }

  return {
    async restore() {
      const record = await storage.readRecord(
        PIN_RECORD_NAME,
        isValidPinRecord,
      );
      const isPinUnreadable = storage.isUnreadable(PIN_RECORD_NAME);
      const {salt, hash, failedAttemptCount, lockoutEndsAt} =
        record ?? NO_FAILURES;
      credential = record && {salt, hash};
      store.setState({
        hasPin: record !== null || isPinUnreadable,
        isPinUnreadable,
        failedAttemptCount,
        // A clock that was set back must not extend the lockout.
        lockoutEndsAt: Math.min(lockoutEndsAt, Date.now() + LOCKOUT_MS),
      });
    },

    /** @returns {Promise<boolean>} False during a lockout, whatever `pin` is. */
    async verifyPin(pin) {
      if (!credential || Date.now() < store.getState().lockoutEndsAt) {
        return false;
      }
      const isCorrect =
        (await computeHash(credential.salt, pin)) === credential.hash;
      // Stored before the result is shown, so a restart cannot undo a failure.
      await (isCorrect ? saveFailures(NO_FAILURES) : countFailure());
      return isCorrect;
    },

    async savePin(pin) {
      const salt = toHex(crypto.getRandomBytes(SALT_BYTE_COUNT));
      credential = {salt, hash: await computeHash(salt, pin)};
      await saveFailures(NO_FAILURES);
      store.setState({hasPin: true});
    },

    async deletePin() {
      credential = null;
      store.setState({hasPin: false});
      await storage.removeRecord(PIN_RECORD_NAME);
    },
  };
}
