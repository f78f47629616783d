// Usage: node runModule.mjs <module> [arguments]
// Runs a module that imports from src/, whose extensionless imports Node cannot resolve.
// The module does its work with top-level await: dynamic imports fail once it has finished.
import path from 'node:path';
import { runnerImport } from 'vite';

const [modulePath] = process.argv.splice(2, 1);

await runnerImport(path.resolve(modulePath), { logLevel: 'error' });
