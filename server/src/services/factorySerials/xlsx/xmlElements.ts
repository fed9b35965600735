import { ApiError } from '../../../errors/ApiError.js';
import { streamZipEntry, type ZipEntry } from './zipEntries.js';

const MAX_ELEMENT_LENGTH = 4 * 1024 * 1024;
const OPENING_TAG_PATTERN = /<((?:\w+:)?(\w+))([\s/][^<>]*)?>/g;
const ATTRIBUTE_PATTERN = /\s(?:\w+:)?(\w+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;
const ESCAPE_PATTERN = /&(amp|lt|gt|quot|apos);|&#(\d+);|&#x([\da-fA-F]+);|_x([\da-fA-F]{4})_/g;
const CHARACTER_BY_ENTITY = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

export interface XmlElement {
  attributes: string;
  content: string;
}

/** Decodes XML references and SpreadsheetML's `_x000D_` escapes. */
export function decodeXmlText(text: string): string {
  return text.replace(
    ESCAPE_PATTERN,
    (
      _,
      entity?: keyof typeof CHARACTER_BY_ENTITY,
      decimal?: string,
      hex?: string,
      code?: string,
    ) =>
      entity
        ? CHARACTER_BY_ENTITY[entity]
        : String.fromCodePoint(Number(decimal ?? `0x${hex ?? code}`)),
  );
}

export function getAttribute({ attributes }: XmlElement, localName: string): string | undefined {
  for (const [, name, doubleQuoted, singleQuoted = ''] of attributes.matchAll(ATTRIBUTE_PATTERN)) {
    if (name === localName) return decodeXmlText(doubleQuoted ?? singleQuoted);
  }
  return undefined;
}

/** `remainder` starts at an element or tag that `xml` may not contain completely. */
function scanElements(
  xml: string,
  localName: string,
): { elements: XmlElement[]; remainder: string } {
  const elements: XmlElement[] = [];
  OPENING_TAG_PATTERN.lastIndex = 0;
  for (let tag = OPENING_TAG_PATTERN.exec(xml); tag; tag = OPENING_TAG_PATTERN.exec(xml)) {
    const [, qualifiedName, name, attributes = ''] = tag;
    if (name !== localName) continue;
    const start = OPENING_TAG_PATTERN.lastIndex;
    const end = attributes.endsWith('/') ? start : xml.indexOf(`</${qualifiedName}>`, start);
    if (end < 0) return { elements, remainder: xml.slice(tag.index) };
    elements.push({ attributes, content: xml.slice(start, end) });
    OPENING_TAG_PATTERN.lastIndex = end;
  }
  const lastTagIndex = xml.lastIndexOf('<');
  return {
    elements,
    remainder: lastTagIndex > xml.lastIndexOf('>') ? xml.slice(lastTagIndex) : '',
  };
}

/** For elements that do not nest in themselves, which holds for all that a workbook's data uses. */
export function listElements(xml: string, localName: string): XmlElement[] {
  return scanElements(xml, localName).elements;
}

/** Yields the elements of a ZIP entry while inflating it, up to `maxBytes` of XML. */
export async function* streamElements(
  entry: ZipEntry,
  localName: string,
  maxBytes: number,
): AsyncGenerator<XmlElement> {
  const decoder = new TextDecoder();
  let byteCount = 0;
  let remainder = '';
  for await (const chunk of streamZipEntry(entry)) {
    byteCount += chunk.length;
    if (byteCount > maxBytes || remainder.length > MAX_ELEMENT_LENGTH) {
      throw new ApiError(
        'import_workbook_too_large',
        `${entry.name} exceeds ${maxBytes} bytes, or ${MAX_ELEMENT_LENGTH} in one element`,
      );
    }
    const scan = scanElements(remainder + decoder.decode(chunk, { stream: true }), localName);
    remainder = scan.remainder;
    yield* scan.elements;
  }
  if (remainder !== '') throw new Error(`${entry.name} ends inside an element`);
}
