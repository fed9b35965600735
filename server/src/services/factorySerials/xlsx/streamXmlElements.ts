import { Parser } from 'saxen';
import type { WorkbookPart } from './listWorkbookParts.js';
import { assertWorkbookLimit } from './workbookLimits.js';

export interface XmlElement {
  /** Without the namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

export type ElementSelector = [parentName: string, elementName: string];

export function findChild({ children }: XmlElement, name: string): XmlElement | undefined {
  return children.find((child) => child.name === name);
}

function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Passes each selected element to `onElement` with its descendants, and discards the others. */
function createParser(
  [parentName, elementName]: ElementSelector,
  listeners: { onElement(element: XmlElement): void; onDiscard(): void },
): Parser {
  const openElements: XmlElement[] = [];
  const openTagNames: string[] = [];

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  return new Parser()
    .on('openTag', (qualifiedName, getAttributes, decodeEntities) => {
      const name = removePrefix(qualifiedName);
      const isSelected = name === elementName && openTagNames.at(-1) === parentName;
      openTagNames.push(name);
      assertWorkbookLimit('elementDepth', openTagNames.length);
      const parent = openElements.at(-1);
      if (!parent && !isSelected) return;

      const element: XmlElement = { name, attributes: {}, children: [], text: '' };
      for (const [key, value] of Object.entries(getAttributes())) {
        element.attributes[removePrefix(key)] = decodeEntities(value);
      }
      parent?.children.push(element);
      openElements.push(element);
    })
    .on('text', (text, decodeEntities) => appendText(decodeEntities(text)))
    .on('cdata', appendText)
    .on('closeTag', () => {
      openTagNames.pop();
      const element = openElements.pop();
      if (!element) listeners.onDiscard();
      else if (openElements.length === 0) listeners.onElement(element);
    })
    .on('warn', (warning) => {
      // The parser would skip a malformed attribute, which can change a cell's type or column.
      throw warning;
    });
}

/** Yields the selected elements of `part` while it is decompressed. */
export async function* streamXmlElements(
  part: WorkbookPart,
  selector: ElementSelector,
): AsyncGenerator<XmlElement> {
  const elements: XmlElement[] = [];
  let bufferedLength = 0;
  const parser = createParser(selector, {
    onElement(element) {
      elements.push(element);
      bufferedLength = 0;
    },
    onDiscard() {
      bufferedLength = 0;
    },
  });

  for await (const chunk of part.streamText()) {
    bufferedLength += chunk.length;
    assertWorkbookLimit('elementLength', bufferedLength);
    parser.write(chunk);
    yield* elements.splice(0);
  }
  parser.end();
}
