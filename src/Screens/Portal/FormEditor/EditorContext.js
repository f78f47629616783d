import { createContext, useContext } from 'react';

/** Holds the result of `useEditorState`. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);
