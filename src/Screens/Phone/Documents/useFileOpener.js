import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { downloadFile } from '../../../Controllers/documents/downloads';
import { openFile } from '../../../Controllers/documents/openFile';
import useAction from '../../../Hooks/useAction';
import useToast from '../../../Hooks/useToast';
import { selectCopy } from '../../../Redux/documentSelectors';
import { selectIsOnline } from '../../../Redux/selectors';

/**
 * Returns a function that opens a file, downloading it first if needed. The viewer
 * stays closed if the user has meanwhile left the list or tapped another file.
 */
const useFileOpener = () => {
  const { t } = useTranslation('documents');
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const requestedFileIdRef = useRef(null);
  const viewer = useAction(file => dispatch(openFile(file)), {
    isErrorToasted: true,
  });

  useEffect(
    () => () => {
      requestedFileIdRef.current = null;
    },
    [],
  );

  return async file => {
    requestedFileIdRef.current = file.id;
    if (selectCopy(getState(), file.id)) {
      await viewer.run(file);
    } else if (!selectIsOnline(getState())) {
      showToast(t('download.availableOnline'));
    } else if (await dispatch(downloadFile(file))) {
      if (requestedFileIdRef.current === file.id && navigation.isFocused()) {
        await viewer.run(file);
      }
    }
  };
};

export default useFileOpener;
