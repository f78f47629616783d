import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../../Components/EmptyState';
import Page from '../../../Components/Portal/Page';
import PromptDialog from '../../../Components/PromptDialog';
import { createForm } from '../../../Controllers/forms';
import { createEmptySchema } from '../../../Core/form';
import { MAX_FORM_NAME_LENGTH } from '../../../Core/form/editing';
import { createTemplateForm, TEMPLATES } from '../../../Core/form/templates';
import { filterBySearch } from '../../../Core/format';
import { selectIsTrialEnded } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import BlankFormCard from './Items/BlankFormCard';
import TemplateCard from './Items/TemplateCard';
import FilterBar from './View/FilterBar';

const CATEGORIES = ['all', 'service', 'safety', 'timeAndDelivery'];

const filterByCategory = (templates, category) =>
  templates.filter(
    template => category === 'all' || template.category === category,
  );

const TemplatesScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation('templates');
  const styles = useStyles();
  const dispatch = useDispatch();
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const [category, setCategory] = useState('all');
  const [query, setQuery] = useState('');
  const [newForm, setNewForm] = useState(null);
  const language = i18n.resolvedLanguage;
  const templates = useMemo(
    () =>
      TEMPLATES.map(template => ({
        ...template,
        ...createTemplateForm(template.key, language),
      })),
    [language],
  );
  const shownTemplates = filterBySearch(
    filterByCategory(templates, category),
    query,
    ({ name, description }) => `${name} ${description}`,
  );

  const handleCreate = async name => {
    const form = await dispatch(createForm({ ...newForm, name }));
    navigation.navigate('FormEditor', { formId: form.id });
  };

  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={() => navigation.navigate('FormList')}
    >
      <FilterBar
        label={t('category')}
        options={CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
          count: filterByCategory(templates, value).length,
        }))}
        value={category}
        onChange={setCategory}
        searchLabel={t('search')}
        query={query}
        onQueryChange={setQuery}
      />
      <View style={styles.grid}>
        <BlankFormCard
          isDisabled={isTrialEnded}
          onStart={() => setNewForm({ name: '', schema: createEmptySchema() })}
        />
        {shownTemplates.map(template => (
          <TemplateCard
            key={template.id}
            template={template}
            isDisabled={isTrialEnded}
            onUse={() =>
              setNewForm({
                name: template.name,
                schema: template.schema,
                templateId: template.id,
              })
            }
          />
        ))}
        {shownTemplates.length === 0 && (
          <EmptyState
            isCompact
            title={t('common:noResults')}
            message={t('common:noResultsHint')}
          />
        )}
      </View>
      {newForm && (
        <PromptDialog
          title={t('nameTitle')}
          message={t('nameMessage')}
          label={t('editor:settings.name')}
          initialValue={newForm.name}
          maxLength={MAX_FORM_NAME_LENGTH}
          submitTitle={t('create')}
          onSubmit={handleCreate}
          onClose={() => setNewForm(null)}
        />
      )}
    </Page>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  grid: {
    display: 'grid',
    gridTemplateColumns: 'repeat(auto-fill, minmax(232px, 1fr))',
    gap: spacing.lg,
  },
}));

export default TemplatesScreen;
