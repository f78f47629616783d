import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../Context/PlatformContext';
import useToast from '../../Hooks/useToast';

const hasFiles = event => event.dataTransfer.types.includes('Files');

/**
 * Accepts files that are dropped on the view that takes `dropRef`. A drop elsewhere
 * is ignored, because the browser would leave the portal to show the file.
 *
 * @param {(pickedFiles: import('../../Platform/types').PickedFile[]) => void} onDrop
 * @param {boolean} [isEnabled]
 */
const useFileDrop = (onDrop, isEnabled = true) => {
  const { t } = useTranslation('documents');
  const platform = usePlatform();
  const { showErrorToast } = useToast();
  const dropRef = useRef(null);
  const [isDragging, setIsDragging] = useState(false);

  const receiveItems = items => {
    const fileItems = items.filter(item => item.kind === 'file');
    const files = fileItems
      .filter(item => !item.webkitGetAsEntry()?.isDirectory)
      .map(item => platform.createPickedFile(item.getAsFile()));
    if (files.length < fileItems.length) {
      showErrorToast(t('drop.folderRefused'));
    }
    if (files.length > 0) {
      onDrop(files);
    }
  };

  const handleDragEvent = useEffectEvent(event => {
    if (!hasFiles(event)) {
      return;
    }
    event.preventDefault();
    const target =
      event.type === 'dragleave' ? event.relatedTarget : event.target;
    const isInside = isEnabled && Boolean(dropRef.current?.contains(target));
    setIsDragging(isInside && event.type !== 'drop');
    if (isInside && event.type === 'drop') {
      receiveItems([...event.dataTransfer.items]);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    ['dragover', 'dragleave', 'drop'].forEach(type =>
      window.addEventListener(type, event => handleDragEvent(event), {
        signal: controller.signal,
      }),
    );
    return () => controller.abort();
  }, []);

  return { dropRef, isDragging };
};

export default useFileDrop;
