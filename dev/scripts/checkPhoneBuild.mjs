// Runs the checks on the phone build that need no Android or iOS SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|bench|portal|src\/(Platform\/Browser|Screens\/Portal))\/|node_modules\/(sql\.js|@dnd-kit|react-native-web|react-dom)\//;

const runCommand = (command, args) =>
  execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const listNativePackages = platform => {
  const { dependencies } = JSON.parse(
    runCommand('npx', ['react-native', 'config', '--platform', platform]),
  );
  return Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
};

/** Fails if a package with native code is linked for one platform only. */
const checkAutolinking = () => {
  const [androidPackages, iosPackages] = PLATFORMS.map(listNativePackages);
  const partlyLinkedPackages = [...androidPackages, ...iosPackages].filter(
    name => !androidPackages.includes(name) || !iosPackages.includes(name),
  );
  if (partlyLinkedPackages.length > 0) {
    throw new Error(
      `linked for one platform only: ${partlyLinkedPackages.join(', ')}`,
    );
  }
  console.log(
    `${androidPackages.length} native packages are linked for both platforms`,
  );
};

const checkCodegen = outputDirectory => {
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...[
      '--path',
      '.',
      '--targetPlatform',
      'all',
      '--outputPath',
      outputDirectory,
    ],
  ]);
  console.log('codegen generated the native interfaces');
};

const checkBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runCommand('npx', [
    ...[
      'react-native',
      'bundle',
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.js',
    ],
    ...[
      '--platform',
      platform,
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `the ${platform} bundle contains ${forbiddenSources.join(', ')}`,
    );
  }
  runCommand(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `the ${platform} bundle has ${sources.length} modules and compiles to Hermes bytecode`,
  );
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sealsheet-phone-'));
try {
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  PLATFORMS.forEach(platform => checkBundle(platform, temporaryDirectory));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
