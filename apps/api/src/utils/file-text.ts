// An uploaded file's text. Banks and Excel still write Windows-1252.
import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export const textOf = (file: Uint8Array): string =>
  legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
