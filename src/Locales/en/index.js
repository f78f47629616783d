import account from './account.json';
import common from './common.json';
import contacts from './contacts.json';
import dashboard from './dashboard.json';
import documents from './documents.json';
import editor from './editor.json';
import errors from './errors.json';
import fill from './fill.json';
import form from './form.json';
import outbox from './outbox.json';
import phoneSettings from './phoneSettings.json';
import report from './report.json';
import settings from './settings.json';
import submissions from './submissions.json';
import tasks from './tasks.json';
import team from './team.json';
import templates from './templates.json';

export default {
  account,
  common,
  contacts,
  dashboard,
  documents,
  editor,
  errors,
  fill,
  form,
  outbox,
  phoneSettings,
  report,
  settings,
  submissions,
  tasks,
  team,
  templates,
};
