// Fails early with a clear message if PostgreSQL is unreachable, and builds the Go
// binaries once, before parallel test workers ask for them.
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from './databases';
import { buildGoCommand } from './goCommands';

await createDatabaseIfMissing(getDevelopmentDatabaseUrl());
await buildGoCommand('sealsheet');
await buildGoCommand('fakeserver');
