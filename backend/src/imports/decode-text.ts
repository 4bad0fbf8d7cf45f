import { isAscii, isUtf8 } from 'node:buffer';

import { BadInput, quoted } from './bad-input';
import type { ImportRun } from './import-run';

export interface InputFile {
  bytes: Uint8Array;
  /** A WHATWG label, such as `windows-874`. The default is UTF-8. */
  encoding?: string;
}

const CHUNK_BYTES = 64 * 1024;

const NAME_THE_ENCODING =
  'Save it as "CSV UTF-8", or name its encoding: --encoding windows-874 for CSV from Thai Excel, ' +
  'or --encoding utf-16 for its "Unicode Text".';

function decoderFor({ bytes, encoding = 'utf-8' }: InputFile): TextDecoder {
  let decoder: TextDecoder;
  try {
    decoder = new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new BadInput(`${quoted(encoding)} is not an encoding. Try utf-8, windows-874 or utf-16.`);
  }
  // A one-byte encoding accepts UTF-8's bytes without complaint, and garbles every Thai name.
  if (!decoder.encoding.startsWith('utf') && !isAscii(bytes) && isUtf8(bytes))
    throw new BadInput(`The file is UTF-8, not ${decoder.encoding}. Leave out the encoding.`);
  return decoder;
}

/** The file's text in pieces, with a pause after each. */
export async function* decodeText(file: InputFile, run: ImportRun): AsyncGenerator<string> {
  const { bytes } = file;
  const decoder = decoderFor(file);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = Math.min(bytes.length, start + CHUNK_BYTES);
    let text: string;
    try {
      text = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    } catch {
      throw new BadInput(`The file is not ${decoder.encoding.toUpperCase()} text. ${NAME_THE_ENCODING}`);
    }
    yield text;
    await run.pause('reading', end / bytes.length);
  }
}
