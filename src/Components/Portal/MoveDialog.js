import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAction from '../../Hooks/useAction';
import Dialog from '../Dialog';
import Select from './Select';

/** Asks for one destination among `options`. A rejection of `onMove(value)` is shown. */
const MoveDialog = ({ title, message, label, options, onMove, onClose }) => {
  const { t } = useTranslation('documents');
  const [value, setValue] = useState();
  const move = useAction(async () => {
    await onMove(value);
    onClose();
  });

  return (
    <Dialog
      title={title}
      message={options.length > 0 ? message : t('move.noDestination')}
      error={move.error}
      onClose={onClose}
      actions={[
        { title: t('common:cancel'), onPress: onClose },
        {
          title: t('common:move'),
          onPress: move.run,
          isLoading: move.isPending,
          isDisabled: value === undefined,
        },
      ]}
    >
      {options.length > 0 && (
        <Select
          label={label}
          options={options}
          value={value}
          onChange={setValue}
        />
      )}
    </Dialog>
  );
};

export default MoveDialog;
