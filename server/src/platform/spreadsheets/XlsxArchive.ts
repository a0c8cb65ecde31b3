import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits } from '@sro/domain/limits';
import { Parser } from 'htmlparser2';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { Refusal } from '../Refusal';

export type Attributes = Partial<Record<string, string>>;

/** Names come without their namespace. `text` is an element's own, and `path` names the elements around it. */
export type OnElement = (name: string, attributes: Attributes, text: string, path: string[]) => void;

const MOST_PARTS = 2000;
const DEEPEST = 64;
/** More than a spreadsheet's cell can hold. */
const LONGEST_TEXT = 256 * 1024;

export const unreadable = (): Refusal => new Refusal('not-a-spreadsheet');

function elementParser(onElement: OnElement): Parser {
  const path: string[] = [];
  const opened: Attributes[] = [];
  let text = '';
  return new Parser(
    {
      onopentag(name, attributes) {
        if (path.push(name.slice(name.indexOf(':') + 1)) > DEEPEST) throw unreadable();
        opened.push(attributes);
        text = '';
      },
      ontext(more) {
        text += more;
        if (text.length > LONGEST_TEXT) throw unreadable();
      },
      onclosetag() {
        onElement(path.pop() ?? '', opened.pop() ?? {}, text, path);
        text = '';
      },
    },
    { xmlMode: true },
  );
}

/** The XML parts of a workbook, each read as a stream. */
export class XlsxArchive {
  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: Map<string, Entry>,
  ) {}

  /** Goes by the sizes that the archive declares. Reading a part fails as soon as it outgrows its own. */
  static async open(bytes: Buffer): Promise<XlsxArchive> {
    const entries = new Map<string, Entry>();
    let size = 0;
    try {
      const zip = await fromBufferPromise(bytes);
      if (zip.entryCount > MOST_PARTS) throw unreadable();
      for await (const entry of zip.eachEntry()) {
        entries.set(entry.fileName.toLowerCase(), entry);
        size += entry.uncompressedSize;
      }
      if (size <= limits.importUnpackedBytes) return new XlsxArchive(zip, entries);
    } catch {
      throw unreadable();
    }
    throw new Refusal('unpacks-too-large', { limit: `${limits.importUnpackedBytes / 2 ** 20} MB` });
  }

  /** Tells of each element as it closes, and pauses after each piece of the part. A missing part has no elements. */
  async *stream(path: string, onElement: OnElement): AsyncGenerator<void, void> {
    const entry = this.entries.get(path.toLowerCase());
    if (!entry) return;
    const parser = elementParser(onElement);
    try {
      for await (const piece of (await this.zip.openReadStreamPromise(entry)).setEncoding('utf8')) {
        parser.write(piece as string);
        yield await nextTurn();
      }
    } catch (error) {
      throw error instanceof Refusal ? error : unreadable();
    }
  }

  async read(path: string, onElement: OnElement): Promise<void> {
    const pieces = this.stream(path, onElement);
    while (!(await pieces.next()).done);
  }
}
