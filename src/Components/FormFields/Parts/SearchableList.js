import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { createSearchMatcher, normalizeSearchText } from '../../../Core/format';
import { makeStyles } from '../../../Themes';
import Divider from '../../Divider';
import SearchField from '../../SearchField';
import Text from '../../Text';

/** A search field over a virtualised list, for a full-height Sheet. `getSearchText` must be stable. */
const SearchableList = ({
  items,
  getSearchText,
  renderItem,
  placeholder,
  filters,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery !== '';

  // Normalising waits for the first keystroke, so that the sheet opens at once.
  const searchTexts = useMemo(
    () =>
      isSearching
        ? items.map(item => normalizeSearchText(getSearchText(item)))
        : null,
    [items, getSearchText, isSearching],
  );
  const matchingItems = useMemo(() => {
    const isMatch = createSearchMatcher(deferredQuery);
    return searchTexts
      ? items.filter((_item, index) => isMatch(searchTexts[index]))
      : items;
  }, [items, searchTexts, deferredQuery]);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={placeholder}
        />
      </View>
      {filters}
      <FlatList
        data={matchingItems}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={15}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        style={styles.list}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('common:noResults')}
          </Text>
        }
      />
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flex: 1 },
  empty: { padding: spacing.xl },
}));

export default SearchableList;
