import { useTranslation } from 'react-i18next';
import Button from '../../../../Components/Button';
import IconButton from '../../../../Components/IconButton';
import Menu from '../../../../Components/Portal/Menu';

const ZIP_FORMATS = [
  { format: 'xlsxWithAttachments', icon: 'folder-zip-outline' },
  { format: 'reports', icon: 'file-document-multiple-outline' },
];

/** Starts an export of the filtered list through `onExport(format)`. */
const ExportButtons = ({ isDisabled, onExport }) => {
  const { t } = useTranslation('submissions');

  const renderTrigger = ({ ref, onPress, isOpen }) => (
    <IconButton
      ref={ref}
      icon="dots-horizontal"
      variant="outline"
      color="text"
      label={t('export.more')}
      aria-haspopup="menu"
      aria-expanded={isOpen}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );

  return (
    <>
      <Button
        variant="neutral"
        icon="file-delimited-outline"
        title={t('export.csv')}
        isDisabled={isDisabled}
        onPress={() => onExport('csv')}
      />
      <Button
        variant="neutral"
        icon="file-table-outline"
        title={t('export.xlsx')}
        isDisabled={isDisabled}
        onPress={() => onExport('xlsx')}
      />
      <Menu
        label={t('export.more')}
        renderTrigger={renderTrigger}
        items={ZIP_FORMATS.map(({ format, icon }) => ({
          icon,
          title: t(`export.${format}`),
          description: t(`export.${format}Hint`),
          onPress: () => onExport(format),
        }))}
      />
    </>
  );
};

export default ExportButtons;
