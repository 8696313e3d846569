import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../../context/ThemeContext';
import OverlayHost from './OverlayHost';

const IsInSheetContext = createContext(false);

/** The transparent window that holds a Sheet. `onRequestClose` handles Android's back and VoiceOver's escape. */
export default function SheetWindow({ title, onRequestClose, children }) {
  const { direction } = useTheme();
  const isNested = use(IsInSheetContext);
  const isScreenFocused = useIsFocused();

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted, so that one would cover the sheet.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // A native window would stay above the screen that covers this one.
  if (!isScreenFocused) return null;

  const content = (
    <IsInSheetContext value>
      <GestureHandlerRootView style={{ flex: 1, direction }} onAccessibilityEscape={onRequestClose}>
        <OverlayHost>{children}</OverlayHost>
      </GestureHandlerRootView>
    </IsInSheetContext>
  );

  // When two nested Modals unmount together, iOS dismisses only the inner one and the outer one blocks the app.
  if (isNested && Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        {/* As in a Modal, a list here does not scroll inside the outer sheet's ScrollView. */}
        <ScrollView.Context value={null}>{content}</ScrollView.Context>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
