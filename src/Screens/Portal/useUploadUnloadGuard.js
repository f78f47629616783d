import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectUploads } from '../../Redux/documentSelectors';

/** Makes the browser ask before the tab closes while an upload is unfinished. */
const useUploadUnloadGuard = () => {
  const hasUploads = useSelector(state => selectUploads(state).length > 0);

  useEffect(() => {
    if (!hasUploads) {
      return undefined;
    }
    const preventUnload = event => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUploads]);
};

export default useUploadUnloadGuard;
