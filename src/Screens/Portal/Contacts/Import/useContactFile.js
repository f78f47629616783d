import { useCallback, useState } from 'react';
import { readContactSource } from '../../../../Core/contacts';
import {
  IMPORT_ENCODINGS,
  requireImportableFile,
} from '../../../../Core/contacts/import/options';
import useLoader from '../../../../Hooks/useLoader';

/** Parses the picked file, again whenever its `encoding` or `sheetName` changes. */
const useContactFile = () => {
  const [request, setRequest] = useState({ pickedFile: null });
  const { data, isLoading, error } = useLoader(
    useCallback(async () => {
      const { pickedFile, ...options } = request;
      if (!pickedFile) {
        return null;
      }
      requireImportableFile(pickedFile.name, pickedFile.sizeBytes);
      const bytes = await pickedFile.readBytes(0, pickedFile.sizeBytes);
      return readContactSource(pickedFile.name, bytes, options);
    }, [request]),
  );

  return {
    fileName: request.pickedFile?.name,
    encoding: request.encoding ?? data?.encoding ?? IMPORT_ENCODINGS[0],
    source: data,
    isReading: isLoading && request.pickedFile !== null,
    error,
    selectFile: pickedFile => setRequest({ pickedFile }),
    changeOptions: options => setRequest({ ...request, ...options }),
  };
};

export default useContactFile;
