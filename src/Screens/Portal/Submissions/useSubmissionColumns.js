import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { loadFormVersion } from '../../../Controllers/records';
import { getSchemaErrorCode } from '../../../Controllers/submissions/decryptSubmission';
import { FIELD_TYPES, findField, formatValue } from '../../../Core/form';
import useFormatters from '../../../Hooks/useFormatters';
import useLoader from '../../../Hooks/useLoader';
import { selectRecord } from '../../../Redux/selectors';
import ReviewPill from './Items/ReviewPill';
import SortButton from './Items/SortButton';
import SubmitterCell from './Items/SubmitterCell';
import TitleCell from './Items/TitleCell';

const MAX_ANSWER_COLUMN_COUNT = 30;
const MIN_WIDTH_FOR_FORM_COLUMN = 1280;

const useLatestSchema = formId => {
  const dispatch = useDispatch();
  const version = useSelector(
    state => selectRecord(state, 'form', formId)?.version,
  );
  const loadSchema = useCallback(
    async () => (version ? dispatch(loadFormVersion(formId, version)) : null),
    [dispatch, formId, version],
  );
  const { data: schema } = useLoader(loadSchema);
  return getSchemaErrorCode(schema) ? null : schema;
};

// Each answer is formatted by the field of its submission's own version.
const createAnswerColumns = (schema, context) =>
  schema.fields
    .filter(({ type }) => FIELD_TYPES[type].hasValue)
    .filter(({ id }) => id !== schema.titleFieldId)
    .slice(0, MAX_ANSWER_COLUMN_COUNT)
    .map(({ id, label, type }) => ({
      key: `answer:${id}`,
      title: label,
      minWidth: 150,
      align: FIELD_TYPES[type].valueKind === 'number' ? 'right' : 'left',
      render: ({ errorCode, schema: ownSchema, payload }) => {
        const field = !errorCode && findField(ownSchema.fields, id);
        return field ? formatValue(field, payload.values[id], context) : '';
      },
    }));

/**
 * Returns the DataTable columns of a submission list. With a `formId` the
 * answers follow, unless the list is narrow because a submission is open.
 */
const useSubmissionColumns = ({ formId, activeId, order, onOrderChange }) => {
  const { t, i18n } = useTranslation('submissions');
  const formatters = useFormatters();
  const schema = useLatestSchema(formId);
  const titleField = schema && findField(schema.fields, schema.titleFieldId);
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_FORM_COLUMN;
  const hasFormColumn = isWide && !formId && !activeId;

  const titleColumn = {
    key: 'title',
    title: titleField?.label ?? t('columns.submission'),
    flex: 1.4,
    minWidth: schema && !activeId ? 220 : 150,
    render: submission => (
      <TitleCell
        submission={submission}
        isActive={submission.id === activeId}
        isFormShown={!formId && !hasFormColumn}
      />
    ),
  };
  const formColumn = { key: 'formName', title: t('columns.form'), flex: 1.2 };
  const metadataColumns = [
    {
      key: 'userName',
      title: t('columns.submittedBy'),
      minWidth: 150,
      render: ({ id, userName }) => (
        <SubmitterCell name={userName} isOnTint={id === activeId} />
      ),
    },
    {
      key: 'receivedAt',
      title: onOrderChange ? (
        <SortButton order={order} onChange={onOrderChange} />
      ) : (
        t('columns.received')
      ),
      width: 136,
      color: 'textSecondary',
      render: ({ receivedAt }) => formatters.formatRecentDateTime(receivedAt),
    },
    {
      key: 'reviewState',
      title: t('columns.review'),
      width: 142,
      render: submission => (
        <ReviewPill
          submission={submission}
          isOnTint={submission.id === activeId}
        />
      ),
    },
  ];
  const answerColumns =
    schema && !activeId
      ? createAnswerColumns(schema, { t, locale: i18n.language, formatters })
      : [];

  return [
    titleColumn,
    ...(hasFormColumn ? [formColumn] : []),
    ...metadataColumns,
    ...answerColumns,
  ];
};

export default useSubmissionColumns;
