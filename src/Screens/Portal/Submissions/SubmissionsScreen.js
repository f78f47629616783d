import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../../Components/Portal/Page';
import useDebouncedValue from '../../../Hooks/useDebouncedValue';
import useSubmissionList from './useSubmissionList';
import ExportButtons from './View/ExportButtons';
import ExportDialog from './View/ExportDialog';
import FilterBar from './View/FilterBar';
import SearchStatus from './View/SearchStatus';
import SubmissionDrawer from './View/SubmissionDrawer';
import SubmissionTable from './View/SubmissionTable';

const SEARCH_DELAY_MS = 300;
const NO_CRITERIA = {
  userId: null,
  reviewState: null,
  fromDate: null,
  toDate: null,
};

/** The review inbox across all forms, or the submissions of `params.formId`. */
const SubmissionsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('submissions');
  const { formId = null, submissionId } = route.params ?? {};
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [typedText, setTypedText] = useState('');
  const [order, setOrder] = useState('newest');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const filter = useMemo(
    () => ({ ...criteria, formId, searchText }),
    [criteria, formId, searchText],
  );
  const list = useSubmissionList(filter, order);
  const [exportRequest, setExportRequest] = useState(null);

  const openSubmission = id => navigation.setParams({ submissionId: id });
  const closeDrawer = () => openSubmission(undefined);
  const handleDeleted = ids => {
    list.search?.restart();
    if (ids.includes(submissionId)) {
      closeDrawer();
    }
  };
  const clearFilter = () => {
    setCriteria(NO_CRITERIA);
    setTypedText('');
  };
  const exportFiltered = format =>
    setExportRequest({
      format,
      filter,
      isFinalOnly: filter.reviewState !== 'returned',
    });

  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      isScrollable={false}
      actions={
        <ExportButtons
          isDisabled={list.submissions.length === 0}
          onExport={exportFiltered}
        />
      }
      aside={
        submissionId && (
          <SubmissionDrawer
            key={submissionId}
            submissionId={submissionId}
            onOpen={openSubmission}
            onChanged={list.reload}
            onDeleted={handleDeleted}
            onClose={closeDrawer}
          />
        )
      }
    >
      <FilterBar
        formId={formId}
        criteria={criteria}
        searchText={typedText}
        onFormChange={id => navigation.setParams({ formId: id ?? undefined })}
        onCriteriaChange={changes => setCriteria({ ...criteria, ...changes })}
        onSearchTextChange={setTypedText}
      />
      {list.search && (
        <SearchStatus search={list.search} onOpen={openSubmission} />
      )}
      <SubmissionTable
        list={list}
        formId={formId}
        order={order}
        activeId={submissionId}
        isFiltered={
          Boolean(searchText) || Object.values(criteria).some(Boolean)
        }
        onOrderChange={setOrder}
        onOpen={openSubmission}
        onDeleted={handleDeleted}
        onClearFilter={clearFilter}
        onExportReports={submissions =>
          setExportRequest({ format: 'selectedReports', filter, submissions })
        }
      />
      {exportRequest && (
        <ExportDialog
          request={exportRequest}
          onRestart={setExportRequest}
          onClose={() => setExportRequest(null)}
        />
      )}
    </Page>
  );
};

export default SubmissionsScreen;
