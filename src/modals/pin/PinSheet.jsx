import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {
  MAX_ATTEMPT_COUNT,
  PIN_LENGTH,
} from '../../playlists/parentalLock/createPinVerifier.js';
import {radius, space} from '../../theme/tokens.js';
import {formatCount} from '../../utils/formatText.js';
import {ForgotPinSheet} from './ForgotPinSheet.jsx';
import {Keypad} from './Keypad.jsx';

const STEPS = {
  current: {title: 'Enter PIN', hint: 'This needs your parental PIN.'},
  new: {title: 'Choose a PIN', hint: 'Four digits that only you know.'},
  repeat: {title: 'Repeat the PIN', hint: 'Enter the same four digits again.'},
};

/** @returns {number} The whole seconds until `endsAt`; re-renders as they pass. */
function useSecondsUntil(endsAt) {
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => {
    const remainingMs = endsAt - Date.now();
    if (remainingMs <= 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => setTickCount(tickCount + 1),
      (remainingMs % 1000) + 1,
    );
    return () => clearTimeout(timer);
  }, [endsAt, tickCount]);
  return Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
}

function describeError(state, errorCode, lockoutSec) {
  if (state.isPinUnreadable) {
    return "The saved PIN couldn't be read, so locks stay on. Restart Beamlet to try again.";
  }
  if (lockoutSec > 0) {
    return `Too many wrong attempts. Try again in ${lockoutSec} s.`;
  }
  if (errorCode === 'mismatch') {
    return "The PINs didn't match. Start again.";
  }
  const attemptCount = MAX_ATTEMPT_COUNT - state.failedAttemptCount;
  return errorCode === 'wrongPin' && state.failedAttemptCount > 0
    ? `Wrong PIN. ${formatCount(attemptCount, 'attempt')} left.`
    : null;
}

function PinDots({digitCount, isError}) {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      style={styles.dots}>
      {Array.from({length: PIN_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            isError && styles.errorDot,
            index < digitCount && styles.filledDot,
          ]}
        />
      ))}
    </View>
  );
}

export function PinSheet() {
  const styles = useStyles();
  const {openSheet} = useSheets();
  const {parentalLock} = useServices().playlists;
  const state = useStore(parentalLock.store);
  const lockoutSec = useSecondsUntil(state.lockoutEndsAt);
  const [digits, setDigits] = useState('');
  // The prompt ends before the sheet has slid away.
  const [prompt, setPrompt] = useState(state.prompt ?? {step: 'current'});
  if (state.prompt !== null && state.prompt !== prompt) {
    setPrompt(state.prompt);
    setDigits('');
  }
  const {title, hint} = STEPS[prompt.step];
  const error = describeError(state, prompt.errorCode, lockoutSec);

  function addDigit(digit) {
    const pin = digits + digit;
    if (pin.length <= PIN_LENGTH) {
      setDigits(pin);
    }
    if (pin.length === PIN_LENGTH) {
      parentalLock.submitPin(pin);
    }
  }

  return (
    <Sheet title={title} onDismiss={parentalLock.cancelPrompt}>
      <View style={styles.content}>
        <PinDots
          digitCount={digits.length}
          isError={error !== null && digits === ''}
        />
        <AppText
          aria-live={lockoutSec > 0 ? 'off' : 'polite'}
          color={error ? 'errorText' : 'textSecondary'}
          style={styles.status}>
          {error ?? hint}
        </AppText>
        <Keypad
          isDisabled={lockoutSec > 0 || state.isPinUnreadable}
          onDigit={addDigit}
          onDelete={() => setDigits(digits.slice(0, -1))}
        />
        {prompt.step === 'current' && (
          <Button
            variant="text"
            label="Forgot PIN?"
            onPress={() => openSheet(ForgotPinSheet)}
            style={styles.forgot}
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {paddingHorizontal: space.xl},
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: space.md,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  errorDot: {borderColor: colors.errorText},
  filledDot: {borderColor: colors.accent, backgroundColor: colors.accent},
  // Two lines high, so that the keys stay in place when an error appears.
  status: {minHeight: 42, marginVertical: space.xs, textAlign: 'center'},
  forgot: {alignSelf: 'center', marginTop: space.sm},
}));
