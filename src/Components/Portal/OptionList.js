import { useId, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { filterBySearch } from '../../Core/format';
import { makeStyles } from '../../Themes';
import SearchField from '../SearchField';
import Text from '../Text';
import OptionRow from './OptionRow';

const ROW_HEIGHT = 40;
const DESCRIBED_ROW_HEIGHT = 54;
const INITIAL_ROW_COUNT = 16;
const KEY_OFFSETS = { ArrowUp: -1, ArrowDown: 1, PageUp: -8, PageDown: 8 };

const getOptionText = option => `${option.label} ${option.description ?? ''}`;

/** The virtualised, keyboard-driven list inside a Select (`role` listbox) or a Menu (`role` menu). */
const OptionList = ({
  id,
  role,
  label,
  options,
  isSearchable,
  isMultiple,
  getIsSelected,
  onSelect,
}) => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const generatedId = useId();
  const listId = id ?? generatedId;
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [initialIndex] = useState(() =>
    isMultiple ? 0 : Math.max(options.findIndex(getIsSelected), 0),
  );
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const matches = useMemo(
    () => filterBySearch(options, query, getOptionText),
    [options, query],
  );
  const rowHeight = useMemo(
    () =>
      options.some(option => option.description)
        ? DESCRIBED_ROW_HEIGHT
        : ROW_HEIGHT,
    [options],
  );
  const activeOption = matches[activeIndex];

  const handleQueryChange = text => {
    setQuery(text);
    setActiveIndex(0);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const handleKeyDown = event => {
    const offset = KEY_OFFSETS[event.key];
    if (offset && matches.length > 0) {
      event.preventDefault();
      const index = Math.min(
        Math.max(activeIndex + offset, 0),
        matches.length - 1,
      );
      setActiveIndex(index);
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false,
      });
    } else if (event.key === 'Enter' || (event.key === ' ' && !isSearchable)) {
      event.preventDefault();
      if (activeOption && !activeOption.isDisabled) {
        onSelect(activeOption);
      }
    }
  };

  const activeDescendantId = activeOption && `${listId}-${activeIndex}`;

  return (
    <>
      {isSearchable && (
        <SearchField
          placeholder={t('search')}
          value={query}
          onChangeText={handleQueryChange}
          onKeyPress={handleKeyDown}
          aria-activedescendant={activeDescendantId}
          aria-controls={activeOption && listId}
          style={styles.search}
        />
      )}
      {matches.length === 0 ? (
        <Text
          variant="bodySmall"
          color="textSecondary"
          align="center"
          style={styles.empty}
        >
          {t('noResults')}
        </Text>
      ) : (
        <FlatList
          ref={listRef}
          id={listId}
          role={role}
          aria-label={label}
          aria-multiselectable={isMultiple}
          aria-activedescendant={activeDescendantId}
          tabIndex={0}
          onKeyDown={handleKeyDown}
          data={matches}
          initialNumToRender={INITIAL_ROW_COUNT}
          initialScrollIndex={
            !query && initialIndex >= INITIAL_ROW_COUNT ? initialIndex : 0
          }
          windowSize={5}
          keyExtractor={(_, index) => String(index)}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index,
          })}
          style={styles.list}
          renderItem={({ item, index }) => (
            <OptionRow
              id={`${listId}-${index}`}
              role={role === 'menu' ? 'menuitem' : 'option'}
              option={item}
              hasCheckbox={isMultiple}
              height={rowHeight}
              isActive={index === activeIndex}
              isSelected={getIsSelected(item)}
              onHoverIn={() => setActiveIndex(index)}
              onPress={() => onSelect(item)}
            />
          )}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  search: { margin: spacing.sm, marginBottom: spacing.xs },
  // The active row shows the focus.
  list: { margin: spacing.xs, outlineStyle: 'solid', outlineWidth: 0 },
  empty: { padding: spacing.lg },
}));

export default OptionList;
