-- A published form keeps its name until the next version is published.
ALTER TABLE form_drafts ADD COLUMN name text;
UPDATE form_drafts d SET name = f.name FROM forms f WHERE f.tenant_id = d.tenant_id AND f.id = d.form_id;
ALTER TABLE form_drafts ALTER COLUMN name SET NOT NULL;
