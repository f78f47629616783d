import { useState } from 'react';
import useContactFile from './useContactFile';
import FileStep from './FileStep';
import MappingStep from './MappingStep';
import PreviewStep from './PreviewStep';

/** The import wizard: file, column mapping (not for vCard), preview. Only the last step stores. */
const ImportDialog = ({ groupOptions, defaultGroupId, onClose }) => {
  const file = useContactFile();
  const { source } = file;
  // The mapping applies only to the source that it was edited for.
  const [editedMapping, setEditedMapping] = useState(null);

  if (!source) {
    return <FileStep file={file} onClose={onClose} />;
  }

  const mapping =
    editedMapping?.source === source
      ? editedMapping
      : {
          source,
          columns: source.columns,
          isHeaderImported: false,
          isConfirmed: false,
        };
  const changeMapping = changes => setEditedMapping({ ...mapping, ...changes });
  const restart = () => file.selectFile(null);

  if (source.columns && !mapping.isConfirmed) {
    return (
      <MappingStep
        file={file}
        mapping={mapping}
        onChange={changeMapping}
        onBack={restart}
        onClose={onClose}
      />
    );
  }
  return (
    <PreviewStep
      file={file}
      mapping={mapping}
      groupOptions={groupOptions}
      defaultGroupId={defaultGroupId}
      onBack={
        source.columns ? () => changeMapping({ isConfirmed: false }) : restart
      }
      onClose={onClose}
    />
  );
};

export default ImportDialog;
