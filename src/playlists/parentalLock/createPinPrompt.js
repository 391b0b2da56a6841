/**
 * @typedef {object} PinPrompt What the keypad shows.
 * @property {'current' | 'new' | 'repeat'} step
 * @property {'wrongPin' | 'mismatch' | null} errorCode
 */

/**
 * Runs one keypad dialogue at a time and publishes it as `prompt` in `store`.
 */
export function createPinPrompt({store, verifier}) {
  let dialogue = null;

  const showStep = (step, errorCode = null) =>
    store.setState({prompt: {step, errorCode}});

  function finishDialogue(isCompleted) {
    const finished = dialogue;
    dialogue = null;
    store.setState({prompt: null});
    if (isCompleted) {
      finished.onCompleted?.();
    }
    finished?.resolve(isCompleted);
  }

  async function submitCurrentPin(submitted, pin) {
    const isCorrect = await verifier.verifyPin(pin);
    if (dialogue !== submitted) {
      return;
    }
    if (!isCorrect) {
      showStep('current', 'wrongPin');
    } else if (submitted.setsNewPin) {
      showStep('new');
    } else {
      finishDialogue(true);
    }
  }

  function submitNewPin(submitted, pin) {
    submitted.newPin = pin;
    showStep('repeat');
  }

  async function submitRepeatedPin(submitted, pin) {
    if (pin !== submitted.newPin) {
      showStep('new', 'mismatch');
      return;
    }
    await verifier.savePin(pin);
    if (dialogue === submitted) {
      finishDialogue(true);
    }
  }

  const submitByStep = {
    current: submitCurrentPin,
    new: submitNewPin,
    repeat: submitRepeatedPin,
  };

  return {
    /**
     * Asks for the current PIN where one is set, then optionally for a new one.
     * Cancels a dialogue that is still open.
     *
     * @param {{setsNewPin?: boolean, onCompleted?: () => void}} [options]
     * @returns {Promise<boolean>} False when cancelled.
     */
    startDialogue(options) {
      dialogue?.resolve(false);
      return new Promise(resolve => {
        dialogue = {...options, resolve};
        showStep(store.getState().hasPin ? 'current' : 'new');
      });
    },

    /** Ignored while the previous entry is still being checked. */
    async submitPin(pin) {
      const submitted = dialogue;
      if (!submitted || submitted.isChecking) {
        return;
      }
      submitted.isChecking = true;
      try {
        await submitByStep[store.getState().prompt.step](submitted, pin);
      } finally {
        submitted.isChecking = false;
      }
    },

    cancelPrompt: () => finishDialogue(false),
  };
}
