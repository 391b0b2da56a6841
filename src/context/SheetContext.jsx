import {createContext, useContext, useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {createId} from '../utils/createId.js';
import {ForcedScheme, useForcedScheme} from './ThemeContext.jsx';

export const SHEET_ANIMATION_MS = 220;

const SheetStackContext = createContext(null);
const CurrentSheetContext = createContext(null);

function createSheetStack(setSheets) {
  function pushSheet({Component, props, forcedScheme}) {
    const id = createId();
    function close() {
      setSheets(sheets =>
        sheets.map(sheet =>
          sheet.id === id ? {...sheet, isClosing: true} : sheet,
        ),
      );
    }
    function remove() {
      setSheets(sheets => sheets.filter(sheet => sheet.id !== id));
    }
    Keyboard.dismiss();
    setSheets(sheets => [
      ...sheets,
      {id, Component, props, forcedScheme, close, remove, isClosing: false},
    ]);
    return close;
  }
  return {pushSheet};
}

/** Renders `children`, and the open sheets above them. */
export function SheetProvider({children}) {
  const [sheets, setSheets] = useState([]);
  const [sheetStack] = useState(() => createSheetStack(setSheets));
  const topSheet = sheets.filter(sheet => !sheet.isClosing).at(-1);

  return (
    <SheetStackContext value={sheetStack}>
      {/* A flattened view would be re-parented whenever aria-hidden changes. */}
      <View
        collapsable={false}
        style={styles.content}
        aria-hidden={topSheet !== undefined}>
        {children}
      </View>
      {sheets.map(sheet => (
        <View
          key={sheet.id}
          collapsable={false}
          aria-hidden={sheet !== topSheet}
          style={[StyleSheet.absoluteFill, sheet.isClosing && styles.closing]}>
          <CurrentSheetContext
            value={{
              ...sheet,
              isCovered: !sheet.isClosing && sheet !== topSheet,
            }}>
            <ForcedScheme scheme={sheet.forcedScheme}>
              <sheet.Component {...sheet.props} close={sheet.close} />
            </ForcedScheme>
          </CurrentSheetContext>
        </View>
      ))}
    </SheetStackContext>
  );
}

/**
 * `openSheet(Component, props)` stacks a sheet above any open one and returns
 * the function that closes it. `Component` renders a `Sheet`, and receives
 * `props` and `close`.
 *
 * @returns {{openSheet: (Component: import('react').ComponentType, props?: object) => () => void}}
 */
export function useSheets() {
  const {pushSheet} = useContext(SheetStackContext);
  const forcedScheme = useForcedScheme();
  return useMemo(
    () => ({
      openSheet: (Component, props) =>
        pushSheet({Component, props, forcedScheme}),
    }),
    [pushSheet, forcedScheme],
  );
}

/** @returns {{isClosing: boolean, isCovered: boolean, close: () => void, remove: () => void} | null} Null outside a sheet. */
export function useCurrentSheet() {
  return useContext(CurrentSheetContext);
}

const styles = StyleSheet.create({
  content: {flex: 1},
  closing: {pointerEvents: 'none'},
});
