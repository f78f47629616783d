// Generates src/API/generated from the server's OpenAPI contract: one module per
// tag, an index and the types. src/API/createApiClient.js supplies the transport.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateApi } from 'swagger-typescript-api';

const HEADER =
  '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n';
const TYPES_NAME = 'data-contracts';
const UNUSED_MODULE_NAMES = [TYPES_NAME, 'http-client', 'Notifications'];

const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));
const outputDirectory = path.join(rootDirectory, 'src/API/generated');

const writeOutput = (fileName, content) =>
  writeFile(path.join(outputDirectory, fileName), HEADER + content);

const renderIndex = names =>
  [
    ...names.map(name => `import { ${name} } from "./${name}";`),
    '',
    'export const createResources = (http) => ({',
    ...names.map(
      name => `  ${name[0].toLowerCase()}${name.slice(1)}: new ${name}(http),`,
    ),
    '});',
    '',
  ].join('\n');

const { files } = await generateApi({
  input: path.join(rootDirectory, 'server/api/openapi.yaml'),
  output: false,
  silent: true,
  httpClientType: 'axios',
  toJS: true,
  modular: true,
  moduleNameFirstTag: true,
  singleHttpClient: true,
  generateUnionEnums: true,
});
const modules = files.filter(
  file =>
    file.fileExtension === '.js' &&
    !UNUSED_MODULE_NAMES.includes(file.fileName),
);
const types = files.find(
  file => file.fileExtension === '.d.ts' && file.fileName === TYPES_NAME,
);

await rm(outputDirectory, { recursive: true, force: true });
await mkdir(outputDirectory, { recursive: true });
await Promise.all([
  ...modules.map(file => writeOutput(`${file.fileName}.js`, file.fileContent)),
  writeOutput(`${TYPES_NAME}.d.ts`, types.fileContent),
  writeOutput(
    'index.js',
    renderIndex(modules.map(file => file.fileName).sort()),
  ),
]);
