import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Card from '../../../../Components/Card';
import DateField from '../../../../Components/Portal/DateField';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import { makeStyles } from '../../../../Themes';

const MAX_NOTE_LENGTH = 2000;

const TaskDetails = ({ editor, forms, isFormFixed, areErrorsShown }) => {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const { input, changeInput } = editor;

  const getInputProps = name => ({
    value: input[name],
    onChange: value => changeInput({ [name]: value }),
    error:
      areErrorsShown && editor.missingProperties.includes(name)
        ? t(`editor.errors.${name}`)
        : undefined,
  });

  return (
    <Card isPadded={false} style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <Select
          label={t('editor.form')}
          options={forms.map(form => ({ value: form.id, label: form.name }))}
          isRequired
          isDisabled={isFormFixed}
          {...getInputProps('formId')}
        />
        <Select
          label={t('editor.assignee')}
          hint={t('editor.assigneeHint')}
          options={editor.assignees.map(user => ({
            value: user.id,
            label: user.displayName,
          }))}
          isRequired
          isDisabled={!editor.schema}
          {...getInputProps('assigneeId')}
        />
        <DateField
          label={t('editor.dueDate')}
          isRequired
          {...getInputProps('dueDate')}
        />
        <DateField
          label={t('editor.dueTime')}
          mode="time"
          isClearable
          {...getInputProps('dueTime')}
        />
        <TextField
          label={t('editor.note')}
          hint={t('editor.noteHint')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={input.note}
          onChangeText={note => changeInput({ note })}
        />
      </ScrollView>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { flex: 2, maxWidth: 420 },
  content: { gap: spacing.lg, padding: spacing.lg },
}));

export default TaskDetails;
