import { useId, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Divider from '../Divider';
import Field from '../Field';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import useControlStyles from '../useControlStyles';
import OptionList from './OptionList';
import Popover from './Popover';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

/** A choice among `options` ({ value, label, description?, icon? }); with `isMultiple`, `value` is an array. */
const Select = ({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  placeholder,
  icon,
  error,
  hint,
  isRequired,
  isDisabled,
  isMultiple,
  variant = 'filled',
  style,
}) => {
  const { t } = useTranslation('common');
  const styles = useControlStyles();
  const descriptionId = useId();
  const listId = useId();
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = useMemo(
    () => new Set(isMultiple ? value : [value]),
    [isMultiple, value],
  );
  const selectedText = useMemo(
    () =>
      options
        .filter(option => selectedValues.has(option.value))
        .map(option => option.label)
        .join(', '),
    [options, selectedValues],
  );

  const handleSelect = option => {
    if (!isMultiple) {
      setIsOpen(false);
      onChange(option.value);
    } else if (selectedValues.has(option.value)) {
      onChange([...selectedValues].filter(other => other !== option.value));
    } else {
      onChange([...selectedValues, option.value]);
    }
  };

  return (
    <Field
      label={isLabelHidden ? null : label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      descriptionId={descriptionId}
      style={style}
    >
      <Touchable
        ref={anchorRef}
        role="combobox"
        aria-label={label}
        aria-expanded={isOpen}
        aria-controls={isOpen ? listId : undefined}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? descriptionId : undefined}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[
          styles.box,
          styles[variant],
          isOpen && styles.focused,
          Boolean(error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        <Text
          color={selectedText ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {selectedText || (placeholder ?? t('choose'))}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && (
        <Popover
          anchorRef={anchorRef}
          label={label}
          onClose={() => setIsOpen(false)}
        >
          <OptionList
            id={listId}
            role="listbox"
            label={label}
            options={options}
            isMultiple={isMultiple}
            isSearchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
            getIsSelected={option => selectedValues.has(option.value)}
            onSelect={handleSelect}
          />
          {isMultiple && (
            <>
              <Divider />
              <Button
                variant="text"
                title={t('done')}
                onPress={() => setIsOpen(false)}
              />
            </>
          )}
        </Popover>
      )}
    </Field>
  );
};

export default Select;
