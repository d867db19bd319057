import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DirectionView } from './direction-view';
import { createThemedStyles, MAX_COLUMN_WIDTH } from './theme';

/** The root view. It sets the layout direction and keeps a phone's column in a wide window. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardProvider preload={false}>
      <GestureHandlerRootView style={styles.window}>
        <DirectionView style={styles.column}>{children}</DirectionView>
      </GestureHandlerRootView>
    </KeyboardProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.fill },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
