import { useTranslation } from 'react-i18next';
import Banner from '../../../../Components/Banner';
import Dialog from '../../../../Components/Dialog';
import DropZone from '../../../../Components/Portal/DropZone';
import useFileDrop from '../../../../Components/Portal/useFileDrop';
import Spinner from '../../../../Components/Spinner';
import { usePlatform } from '../../../../Context/PlatformContext';
import { IMPORT_EXTENSIONS } from '../../../../Core/contacts/import/options';
import useErrorText from '../../../../Hooks/useErrorText';
import EncodingSelect from './EncodingSelect';

const WINDOWS_ENCODING = 'windows-1252';

const FileStep = ({ file, onClose }) => {
  const { t } = useTranslation('contacts');
  const { pickers } = usePlatform();
  const getErrorText = useErrorText();
  const { error } = file;
  const isEncodingWrong = error?.code === 'import_encoding_invalid';

  const selectFirst = ([pickedFile]) =>
    pickedFile && file.selectFile(pickedFile);
  const { dropRef, isDragging } = useFileDrop(selectFirst);
  const pickFile = async () =>
    selectFirst(await pickers.pickDocuments({ extensions: IMPORT_EXTENSIONS }));

  const windowsAction = isEncodingWrong &&
    file.encoding !== WINDOWS_ENCODING && {
      title: t('import.readAsWindows'),
      onPress: () => file.changeOptions({ encoding: WINDOWS_ENCODING }),
    };

  return (
    <Dialog
      title={t('import.title')}
      message={t('import.fileMessage')}
      width={600}
      onClose={onClose}
      actions={[
        { title: t('common:cancel'), variant: 'neutral', onPress: onClose },
        windowsAction,
      ]}
    >
      {error && (
        <Banner
          tone={isEncodingWrong ? 'warning' : 'danger'}
          title={file.fileName}
          message={t(`import.errors.${error.code}`, {
            ...error.details,
            defaultValue: getErrorText(error),
          })}
        />
      )}
      {isEncodingWrong && <EncodingSelect file={file} />}
      {file.isReading ? (
        <Spinner label={t('import.reading')} />
      ) : (
        <DropZone
          ref={dropRef}
          title={t('import.dropTitle')}
          hint={t('import.dropHint')}
          isDragging={isDragging}
          onPress={pickFile}
        />
      )}
    </Dialog>
  );
};

export default FileStep;
