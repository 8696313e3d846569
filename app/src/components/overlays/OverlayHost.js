import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from '../../state/overlayStore';
import Dialog from './Dialog';
import Toast from './Toast';

/**
 * Draws the dialog and the toast above `children`. The root and each Sheet have one host and only the topmost
 * draws, because iOS cannot present a second Modal beside an open one.
 */
export default function OverlayHost({ children }) {
  const hostId = useId();
  const dialog = useOverlayStore((state) => (state.hostIds.at(-1) === hostId ? state.dialog : null));
  const toast = useOverlayStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    useOverlayStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useOverlayStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
