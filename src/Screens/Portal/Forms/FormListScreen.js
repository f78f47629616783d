import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import EmptyState from '../../../Components/EmptyState';
import Page from '../../../Components/Portal/Page';
import PromptDialog from '../../../Components/PromptDialog';
import { duplicateForm } from '../../../Controllers/forms';
import { syncNow } from '../../../Controllers/sync';
import { MAX_FORM_NAME_LENGTH } from '../../../Core/form/editing';
import { compareText, filterBySearch } from '../../../Core/format';
import {
  selectForms,
  selectHasPermission,
  selectIsAdmin,
  selectIsTrialEnded,
  selectSyncState,
} from '../../../Redux/selectors';
import ShareFormDialog from '../Team/ShareFormDialog';
import FormMenu from './Items/FormMenu';
import FilterBar from './View/FilterBar';
import FormTable from './View/FormTable';

const STATUSES_BY_FILTER = {
  active: ['published', 'draft'],
  published: ['published'],
  draft: ['draft'],
  archived: ['archived'],
};

const selectManagedForms = state =>
  selectForms(state).filter(form =>
    selectHasPermission(state, 'form', form.id, 'manage'),
  );

const filterByStatus = (forms, filter) =>
  forms.filter(form => STATUSES_BY_FILTER[filter].includes(form.status));

const FormListScreen = ({ navigation }) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const forms = useSelector(selectManagedForms, shallowEqual);
  const isAdmin = useSelector(selectIsAdmin);
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const { hasSynced, errorCode } = useSelector(selectSyncState);
  const [filter, setFilter] = useState('active');
  const [query, setQuery] = useState('');
  const [duplicatedForm, setDuplicatedForm] = useState(null);
  const [sharedFormId, setSharedFormId] = useState(null);

  const getName = form => form.name ?? `${t('common:unreadable')} (${form.id})`;
  const openEditor = form =>
    navigation.navigate('FormEditor', { formId: form.id });
  const rows = filterBySearch(
    filterByStatus(forms, filter),
    query,
    getName,
  ).sort((first, second) => compareText(getName(first), getName(second)));
  const newFormAction = isAdmin && {
    title: t('list.new'),
    icon: 'plus',
    isDisabled: isTrialEnded,
    onPress: () => navigation.navigate('Templates'),
  };

  const renderMenu = form => (
    <FormMenu
      form={form}
      name={getName(form)}
      onEdit={() => openEditor(form)}
      onShowSubmissions={() =>
        navigation.navigate('Submissions', { formId: form.id })
      }
      onShare={() => setSharedFormId(form.id)}
      onDuplicate={() => setDuplicatedForm(form)}
    />
  );

  const emptyState =
    forms.length === 0 ? (
      <EmptyState
        icon="plus"
        title={t('list.emptyTitle')}
        message={t(isAdmin ? 'list.emptyMessage' : 'list.emptyMemberMessage')}
        action={isAdmin && { ...newFormAction, title: t('list.createFirst') }}
      />
    ) : (
      <EmptyState
        isCompact
        title={t('common:noResults')}
        message={t('common:noResultsHint')}
      />
    );

  return (
    <Page
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      actions={isAdmin && <Button {...newFormAction} />}
    >
      {forms.length > 0 && (
        <FilterBar
          label={t('list.status')}
          options={Object.keys(STATUSES_BY_FILTER).map(value => ({
            value,
            label: t(`list.filters.${value}`),
            count: filterByStatus(forms, value).length,
          }))}
          value={filter}
          onChange={setFilter}
          searchLabel={t('list.search')}
          query={query}
          onQueryChange={setQuery}
        />
      )}
      <FormTable
        rows={rows}
        getName={getName}
        renderMenu={renderMenu}
        onRowPress={openEditor}
        pageResetKey={`${filter}:${query}`}
        isLoading={!hasSynced && !errorCode}
        error={!hasSynced && errorCode ? { code: errorCode } : null}
        onRetry={() => dispatch(syncNow())}
        empty={emptyState}
      />
      {duplicatedForm && (
        <PromptDialog
          title={t('list.duplicateTitle')}
          label={t('settings.name')}
          initialValue={t('copyOf', { name: getName(duplicatedForm) })}
          maxLength={MAX_FORM_NAME_LENGTH}
          submitTitle={t('common:duplicate')}
          onSubmit={async name =>
            openEditor(
              await dispatch(
                duplicateForm({ formId: duplicatedForm.id, name }),
              ),
            )
          }
          onClose={() => setDuplicatedForm(null)}
        />
      )}
      {sharedFormId && (
        <ShareFormDialog
          isVisible
          formId={sharedFormId}
          onClose={() => setSharedFormId(null)}
        />
      )}
    </Page>
  );
};

export default FormListScreen;
