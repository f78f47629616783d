import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import Select from '../../../../Components/Portal/Select';
import SearchField from '../../../../Components/SearchField';
import { loadSubmitters } from '../../../../Controllers/submissions/load';
import { REVIEW_STATES } from '../../../../Controllers/submissions/filter';
import { compareText } from '../../../../Core/format';
import useLoader from '../../../../Hooks/useLoader';
import { selectForms, selectHasPermission } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import PeriodFilter from './PeriodFilter';

const selectReadableForms = state =>
  selectForms(state).filter(
    ({ id, version }) =>
      version > 0 && selectHasPermission(state, 'submissions', id, 'read'),
  );

const sortOptions = options =>
  options.sort((first, second) => compareText(first.label, second.label));

/** A filter whose first option, `anyLabel`, has the value null. */
const FilterSelect = ({ anyLabel, options, ...selectProps }) => (
  <Select
    isLabelHidden
    variant="outline"
    options={[{ value: null, label: anyLabel }, ...options]}
    {...selectProps}
  />
);

/** The form, search text, period, user and review state that filter the list. */
const FilterBar = ({
  formId,
  criteria,
  searchText,
  onFormChange,
  onCriteriaChange,
  onSearchTextChange,
}) => {
  const { t } = useTranslation('submissions');
  const dispatch = useDispatch();
  const styles = useStyles();
  const forms = useSelector(selectReadableForms, shallowEqual);
  const loadUsers = useCallback(() => dispatch(loadSubmitters()), [dispatch]);
  const { data: users = [] } = useLoader(loadUsers);

  const formOptions = forms.map(({ id, name, status }) => ({
    value: id,
    label: name ?? t('common:unreadable'),
    description: status === 'archived' ? t('filters.archived') : undefined,
  }));
  const userOptions = users.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));

  return (
    <View style={styles.bar}>
      <View style={[styles.group, styles.mainGroup]}>
        <FilterSelect
          icon="clipboard-text-outline"
          label={t('filters.form')}
          anyLabel={t('filters.allForms')}
          options={sortOptions(formOptions)}
          value={formId}
          onChange={onFormChange}
          style={styles.control}
        />
        <SearchField
          placeholder={t('filters.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
          style={styles.search}
        />
      </View>
      <View style={styles.group}>
        <PeriodFilter
          period={criteria}
          onChange={onCriteriaChange}
          style={styles.control}
        />
        <FilterSelect
          icon="account-outline"
          label={t('filters.user')}
          anyLabel={t('filters.allUsers')}
          options={sortOptions(userOptions)}
          value={criteria.userId}
          onChange={userId => onCriteriaChange({ userId })}
          style={styles.control}
        />
        <FilterSelect
          icon="eye-outline"
          label={t('filters.reviewState')}
          anyLabel={t('filters.anyReviewState')}
          options={REVIEW_STATES.map(value => ({
            value,
            label: t(`report:reviewStates.${value}`),
          }))}
          value={criteria.reviewState}
          onChange={reviewState => onCriteriaChange({ reviewState })}
          style={styles.control}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  group: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 590,
    gap: spacing.sm,
  },
  mainGroup: { flexBasis: 520 },
  control: { flex: 1 },
  search: { flex: 1.2 },
}));

export default FilterBar;
