import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { applyChange, evaluateForm } from '../../Core/form';
import FieldList from './FieldList';
import { FormContext } from './FormContext';
import FormProgress from './Parts/FormProgress';
import { createPrefillSchema } from '../../Core/tasks/prefill';
import useMemoryAttachments from './useMemoryAttachments';

const NO_CONTACTS = [];

/**
 * A fillable form. It is controlled through `values` and `onChange`, and fills and scrolls within its parent.
 *
 * @param {object} props
 * @param {import('react').Ref<{ validate: () => boolean }>} [props.ref] `validate` shows all errors and scrolls to the first.
 * @param {import('./FormContext').AttachmentStore} [props.attachments] Defaults to a store in memory.
 * @param {boolean} [props.isCapturing] Whether `attachments` is still encrypting photos.
 * @param {'fill'|'correction'|'prefill'} [props.mode] A correction needs no signature; a prefill needs no answer at all.
 * @param {import('react').ReactNode} [props.status] Shown beside the progress.
 * @param {import('react').ReactNode} [props.header] Shown above the first field.
 * @param {string} [props.selectedFieldId] The field to scroll to.
 */
const FormRenderer = ({
  ref,
  schema: sourceSchema,
  values,
  onChange,
  attachments,
  isCapturing = false,
  contacts = NO_CONTACTS,
  mode = 'fill',
  status,
  header,
  selectedFieldId,
  initialOpenRow,
  onOpenRowChange,
  interruptedCapture,
}) => {
  const isPrefill = mode === 'prefill';
  const schema = useMemo(
    () => (isPrefill ? createPrefillSchema(sourceSchema) : sourceSchema),
    [sourceSchema, isPrefill],
  );
  const memoryAttachments = useMemoryAttachments();
  // A new object per failed validation, so that a repeated Submit scrolls again.
  const [errorTarget, setErrorTarget] = useState(null);
  const latestRef = useRef(null);

  const evaluation = useMemo(
    () =>
      evaluateForm(schema, values, {
        previous: latestRef.current?.evaluation,
        isCorrection: mode === 'correction',
      }),
    [schema, values, mode],
  );

  useLayoutEffect(() => {
    latestRef.current = { schema, values, evaluation, onChange };
  });

  const previewChange = useCallback(
    change =>
      applyChange(latestRef.current.schema, latestRef.current.values, change),
    [],
  );

  const commitValues = useCallback(nextValues => {
    if (nextValues !== latestRef.current.values) {
      // A second change before the next render must build on this one.
      latestRef.current.values = nextValues;
      latestRef.current.onChange(nextValues);
    }
  }, []);

  const hasInvalidAnswers = useCallback(() => {
    const { schema: latestSchema, values: latestValues } = latestRef.current;
    // As in a correction, a missing signature does not count.
    return !evaluateForm(latestSchema, latestValues, { isCorrection: true })
      .isValid;
  }, []);

  useImperativeHandle(ref, () => ({
    validate: () => {
      if (!evaluation.isValid) {
        Keyboard.dismiss();
        setErrorTarget({ ...evaluation.firstError });
      }
      return evaluation.isValid;
    },
  }));

  const context = useMemo(
    () => ({
      previewChange,
      commitValues,
      hasInvalidAnswers,
      attachments: attachments ?? memoryAttachments,
      isCapturing,
      contacts,
      isPrefill,
      initialOpenRow,
      onOpenRowChange,
      interruptedCapture,
    }),
    [
      previewChange,
      commitValues,
      hasInvalidAnswers,
      attachments,
      memoryAttachments,
      isCapturing,
      contacts,
      isPrefill,
      initialOpenRow,
      onOpenRowChange,
      interruptedCapture,
    ],
  );

  return (
    <FormContext.Provider value={context}>
      <View style={styles.form}>
        {!isPrefill && (
          <FormProgress
            {...evaluation.progress}
            errorCount={errorTarget ? evaluation.errorCount : 0}
            status={status}
          />
        )}
        <FieldList
          schema={schema}
          fieldStates={evaluation.fields}
          errorTarget={errorTarget}
          selectedFieldId={selectedFieldId}
          header={header}
        />
      </View>
    </FormContext.Provider>
  );
};

const styles = StyleSheet.create({ form: { flex: 1 } });

export default FormRenderer;
