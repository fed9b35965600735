import { Bold, Heading2, Italic, Link, List, TextQuote } from 'lucide-react';

/** Edits the selection and leaves the cursor where typing continues. */
export type TextEdit = (textArea: HTMLTextAreaElement) => void;

function createInlineEdit(prefix: string, suffix: string): TextEdit {
  return (textArea) => {
    const selection = textArea.value.slice(textArea.selectionStart, textArea.selectionEnd);
    // A double click can select the space after a word, and `**word **` is not emphasis.
    const text = selection.trim();
    const start = textArea.selectionStart + selection.indexOf(text);
    textArea.setRangeText(prefix + text + suffix, start, start + text.length);
    textArea.setSelectionRange(start + prefix.length, start + prefix.length + text.length);
  };
}

function createLineEdit(prefix: string): TextEdit {
  return (textArea) => {
    const { value, selectionStart, selectionEnd } = textArea;
    const start = value.slice(0, selectionStart).lastIndexOf('\n') + 1;
    const lines = value.slice(start, selectionEnd).replace(/^/gm, prefix);
    textArea.setRangeText(lines, start, selectionEnd, 'end');
  };
}

export function createImageEdit(fileUrl: string): TextEdit {
  return (textArea) => {
    const { selectionEnd } = textArea;
    textArea.setRangeText(`\n\n![](${fileUrl})\n\n`, selectionEnd, selectionEnd, 'end');
  };
}

export const MARKDOWN_FORMATS = [
  { name: 'bold', icon: Bold, edit: createInlineEdit('**', '**') },
  { name: 'italic', icon: Italic, edit: createInlineEdit('*', '*') },
  { name: 'heading', icon: Heading2, edit: createLineEdit('## ') },
  { name: 'list', icon: List, edit: createLineEdit('- ') },
  { name: 'quote', icon: TextQuote, edit: createLineEdit('> ') },
  { name: 'link', icon: Link, edit: createInlineEdit('[', '](https://)') },
] as const;
