import { create } from 'zustand';

/** `hostIds` lists the mounted OverlayHosts. The last one is in the topmost sheet and draws the overlays. */
export const useOverlayStore = create(() => ({ dialog: null, toast: null, hostIds: [] }));

/** Shows a dialog and resolves to true if the user confirms. */
export function requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive = false }) {
  closeDialog(false);
  return new Promise((resolve) => {
    useOverlayStore.setState({
      dialog: { title, message, confirmLabel, cancelLabel, isDestructive, resolve },
    });
  });
}

export function closeDialog(isConfirmed) {
  useOverlayStore.getState().dialog?.resolve(isConfirmed);
  useOverlayStore.setState({ dialog: null });
}

/** Shows a short message at the top. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast({ title, message, tone = 'success', icon, action }) {
  useOverlayStore.setState({ toast: { title, message, tone, icon, action } });
}

export function hideToast() {
  useOverlayStore.setState({ toast: null });
}

export function hasOpenSheet() {
  return useOverlayStore.getState().hostIds.length > 1;
}
