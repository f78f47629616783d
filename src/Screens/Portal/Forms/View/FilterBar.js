import { View } from 'react-native';
import FilterChips from '../../../../Components/FilterChips';
import SearchField from '../../../../Components/SearchField';
import { makeStyles } from '../../../../Themes';

/** Filter chips and a search field. Props that are not listed go to the chips. */
const FilterBar = ({ query, onQueryChange, searchLabel, ...chipProps }) => {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <FilterChips {...chipProps} />
      <SearchField
        value={query}
        onChangeText={onQueryChange}
        placeholder={searchLabel}
        style={styles.search}
      />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  search: { flexGrow: 1, width: 200, maxWidth: 276 },
}));

export default FilterBar;
