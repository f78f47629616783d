import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../../Themes';
import Button from '../../Button';
import Icon from '../../Icon';
import Sheet from '../../Phone/Sheet';
import Text from '../../Text';
import Touchable from '../../Touchable';
import SearchableList from './SearchableList';
import { toggleOption } from './toggleOption';

const getOptionIcon = (isMultiple, isSelected) => {
  if (isMultiple) {
    return isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  }
  return isSelected ? 'radiobox-marked' : 'radiobox-blank';
};

/** Picks among many options. The selection is reported once, when the sheet has closed. */
const OptionPickerSheet = ({
  field: { label, options },
  selectedOptions: initialOptions,
  isMultiple,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();
  const sheetRef = useRef(null);
  const [selectedOptions, setSelectedOptions] = useState(initialOptions);

  const pressOption = option => {
    if (isMultiple) {
      setSelectedOptions(
        toggleOption({ options, selectedOptions, option, isMultiple }),
      );
    } else {
      sheetRef.current.close(() => onChange([option]));
    }
  };

  const handleClose = () => {
    onClose();
    if (selectedOptions !== initialOptions) {
      onChange(selectedOptions);
    }
  };

  const renderOption = option => {
    const isSelected = selectedOptions.includes(option);
    return (
      <Touchable
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        aria-label={option}
        style={styles.option}
        onPress={() => pressOption(option)}
      >
        <Icon
          name={getOptionIcon(isMultiple, isSelected)}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <Text variant="bodyLarge" style={styles.fill}>
          {option}
        </Text>
      </Touchable>
    );
  };

  return (
    <Sheet
      ref={sheetRef}
      title={label}
      subtitle={
        isMultiple
          ? t('choice.selectedCount', { count: selectedOptions.length })
          : t('choice.optionCount', { count: options.length })
      }
      isScrollable={false}
      isFullHeight
      onClose={handleClose}
      footer={
        isMultiple && (
          <Button
            title={t('common:done')}
            style={styles.fill}
            onPress={() => sheetRef.current.close()}
          />
        )
      }
    >
      <SearchableList
        items={options}
        getSearchText={String}
        renderItem={renderOption}
        placeholder={t('choice.search')}
      />
    </Sheet>
  );
};

const useStyles = makeStyles(({ spacing, sizes }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
}));

export default OptionPickerSheet;
