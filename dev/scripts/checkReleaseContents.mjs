// Fails if the portal build or the server binary contains development code.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { build } from 'vite';

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|e2e|bench|src\/Platform\/Native)\/|node_modules\/sql\.js\//;
const FORBIDDEN_PACKAGE_PATTERN = /fakeserver|httptest|apitest|dbtest|testify/;

const listPortalModules = async () => {
  const { output } = await build({
    configFile: 'portal/vite.config.mjs',
    logLevel: 'error',
    build: { write: false },
  });
  return output
    .flatMap(chunk => chunk.moduleIds ?? [])
    .map(id => path.relative('.', id));
};

const listServerPackages = () =>
  execFileSync('go', ['list', '-C', 'server', '-deps', './cmd/sealsheet'], {
    encoding: 'utf8',
  })
    .trim()
    .split('\n');

const requireNoMatch = (artifactName, names, pattern) => {
  const matches = names.filter(name => pattern.test(name));
  if (matches.length > 0) {
    throw new Error(`${artifactName} contains ${matches.join(', ')}`);
  }
  console.log(
    `${artifactName}: no development code in ${names.length} modules`,
  );
};

requireNoMatch(
  'portal build',
  await listPortalModules(),
  FORBIDDEN_MODULE_PATTERN,
);
requireNoMatch(
  'server binary',
  listServerPackages(),
  FORBIDDEN_PACKAGE_PATTERN,
);
