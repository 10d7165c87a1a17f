import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useReducer, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenCountContext = createContext<(change: number) => void>(() => {});

/** Renders sheets above `children`, which screen readers cannot reach while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openCount, changeOpenCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <OpenCountContext value={changeOpenCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openCount > 0} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const changeOpenCount = use(OpenCountContext);
  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [changeOpenCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
