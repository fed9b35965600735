const MAX_EXCERPT_LENGTH = 160;

const HEADING_OR_RULE_PATTERN = /^(#{1,6} .*|[-*_=]{3,})$/gm;
const BLOCK_MARKER_PATTERN = /^ *(>|[-*+] |\d+\. )/gm;
const IMAGE_PATTERN = /!\[[^[\]]*\]\([^()]*\)/g;
const LINK_PATTERN = /\[([^[\]]*)\]\([^()]*\)/g;
const EMPHASIS_PATTERN = /(?<!\w)(\*{1,3}|_{1,3}|`)([^\s*_`][^*_\n]*?)\1(?!\w)/g;

/** Returns the start of a Markdown body as one line of plain text, without headings and images. */
export function createExcerpt(bodyMd: string): string {
  const text = bodyMd
    .replace(HEADING_OR_RULE_PATTERN, '')
    .replace(BLOCK_MARKER_PATTERN, '')
    .replace(IMAGE_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(/\s+/g, ' ')
    .trim();
  // Counting code points keeps a surrogate pair whole.
  const characters = Array.from(text);
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}
