/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import { readPdfPages } from '../../../../dev/testing/readExports';
import {
  SAMPLE_PHOTO,
  SAMPLE_SIGNATURE,
  SAMPLE_SIGNER,
} from '../../../../dev/testing/sampleImages';
import {
  createSampleValues,
  SAMPLE_SCHEMA,
} from '../../../../dev/testing/sampleReport';

const BUNDLE_TIMEOUT_MS = 300000;

// React Native's aliases, without the built-ins that V8 has and Hermes lacks.
const REACT_NATIVE_PRELUDE = `
  globalThis.window = globalThis.self = globalThis.global = globalThis;
  globalThis.navigator = { product: 'ReactNative' };
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete globalThis.Atomics;
  delete globalThis.FinalizationRegistry;
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;
  delete Intl.Segmenter;
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.prototype.toSorted;
`;

const createAndroidBundle = () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'sealsheet-report-'));
  const bundlePath = path.join(directory, 'bundle.js');
  const entryPath = 'dev/testing/phoneReportEntry.js';
  const options = ['--platform', 'android', '--no-dev', '--no-minify'];
  try {
    execFileSync(
      'node_modules/.bin/metro',
      [
        'build',
        entryPath,
        ...options,
        '--max-workers',
        '1',
        '--out',
        bundlePath,
      ],
      { env: { ...process.env, NODE_ENV: 'production' }, stdio: 'pipe' },
    );
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(directory, { recursive: true });
  }
};

// A new context has no Buffer, TextDecoder, crypto, document or stream, and
// this one may not evaluate strings either.
const startPhoneRuntime = bundle => {
  const runtime = vm.createContext(
    { setTimeout, clearTimeout, queueMicrotask, atob, btoa, TextEncoder },
    { codeGeneration: { strings: false, wasm: false } },
  );
  vm.runInContext(REACT_NATIVE_PRELUDE, runtime);
  vm.runInContext(bundle, runtime);
  return runtime;
};

test(
  'the Metro bundle makes a PDF with only the globals of React Native',
  async () => {
    const values = createSampleValues({
      photos: [{ ...SAMPLE_PHOTO.value, blobId: 'photo' }],
      signature: { ...SAMPLE_SIGNATURE.value, ...SAMPLE_SIGNER, blobId: 'ink' },
    });
    const input = {
      organisation: { name: 'Nordlicht Service', address: '' },
      imageUris: { photo: SAMPLE_PHOTO.uri, ink: SAMPLE_SIGNATURE.uri },
      submission: {
        id: '11111111-1111-4111-8000-000000000021',
        formName: 'Service report',
        formVersion: 1,
        userName: 'Jonas Berg',
        schema: SAMPLE_SCHEMA,
        payload: { values, submittedAt: '2027-01-13T10:12:00.000Z' },
      },
    };
    const runtime = startPhoneRuntime(createAndroidBundle());

    const pdf = await runtime.createReportPdf(JSON.stringify(input));

    const pages = readPdfPages(Buffer.from(pdf));
    expect(pages[0].text).toContain('Zażółć gęślą jaźń.');
    expect(pages.reduce((sum, page) => sum + page.imageCount, 0)).toBe(2);
  },
  BUNDLE_TIMEOUT_MS,
);
