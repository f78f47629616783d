ALTER TABLE form_drafts DROP COLUMN name;
