// Globals that Hermes lacks. The entry point imports this module first, because
// libraries such as pdfmake use them while they load.
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

globalThis.TextDecoder = TextDecoder;
globalThis.structuredClone ??= structuredClone;
