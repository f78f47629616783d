import { useEffect } from 'react';

/** Binds Ctrl or Cmd with S, Z, Shift+Z and Y. Inputs in a dialog keep their own undo. */
const useEditorShortcuts = ({ onSave, onUndo, onRedo }) => {
  useEffect(() => {
    const handleKeyDown = event => {
      const { ctrlKey, metaKey, altKey, shiftKey, target } = event;
      // Windows reports AltGr, which types letters such as ż, as Ctrl with Alt.
      if (
        !(ctrlKey || metaKey) ||
        altKey ||
        target.closest('[aria-modal="true"]')
      ) {
        return;
      }
      const handlers = { s: onSave, z: shiftKey ? onRedo : onUndo, y: onRedo };
      const handler = handlers[event.key.toLowerCase()];
      if (handler) {
        event.preventDefault();
        handler();
      }
    };
    // react-native-web's TextInput stops the propagation of key events.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () =>
      document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onSave, onUndo, onRedo]);
};

export default useEditorShortcuts;
