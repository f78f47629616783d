DROP TABLE tasks, submissions, form_versions, form_drafts, forms;
