/* eslint-env worker */
// Entry point of the portal's export workers.
import { serveExportTasks } from './serveExportTasks';

serveExportTasks(self, self.crypto);
