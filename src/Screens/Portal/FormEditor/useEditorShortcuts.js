import { useEffect } from 'react';

/** Binds Ctrl or Cmd with S, Z, Shift+Z and Y. Text inputs keep their own undo. */
const useEditorShortcuts = ({ onSave, onUndo, onRedo }) => {
  useEffect(() => {
    const handleKeyDown = event => {
      const { ctrlKey, metaKey, shiftKey, target } = event;
      if (!(ctrlKey || metaKey) || target.closest('[aria-modal="true"]')) {
        return;
      }
      const historyHandlers = target.matches('input, textarea')
        ? {}
        : { z: shiftKey ? onRedo : onUndo, y: onRedo };
      const handler = { s: onSave, ...historyHandlers }[
        event.key.toLowerCase()
      ];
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
