import { isOpenableLink, isUploadedFileUrl } from '@mohir-usta/common/markdownUrls';
import type { ReactNode } from 'react';
import Markdown, { type Components } from 'react-markdown';

/** The app disables the same syntax: HTML stays text, and a backtick is an Uzbek apostrophe. */
const DISABLED_CONSTRUCTS = ['htmlFlow', 'htmlText', 'codeText', 'codeFenced', 'codeIndented'];

function disableConstructs(this: { data(): object }): void {
  Object.assign(this.data(), { micromarkExtensions: [{ disable: { null: DISABLED_CONSTRUCTS } }] });
}

function Heading({ children }: { children?: ReactNode }): ReactNode {
  return <h3 className="mt-2 text-lg leading-6 font-extrabold text-primary">{children}</h3>;
}

const COMPONENTS: Components = {
  h1: Heading,
  h2: Heading,
  h3: Heading,
  h4: Heading,
  h5: Heading,
  h6: Heading,
  // The app keeps every line break of a paragraph.
  p: ({ children }) => <p className="whitespace-pre-line [&_br]:hidden">{children}</p>,
  strong: ({ children }) => <strong className="font-semibold text-primary">{children}</strong>,
  ul: ({ children }) => (
    <ul className="list-disc space-y-2 pl-6 marker:text-accent-text">{children}</ul>
  ),
  ol: ({ start, children }) => (
    <ol
      start={start}
      className="list-decimal space-y-2 pl-6 marker:font-extrabold marker:text-accent-text"
    >
      {children}
    </ol>
  ),
  blockquote: ({ children }) => (
    <blockquote className="space-y-2 rounded-control bg-accent-tint p-3">{children}</blockquote>
  ),
  a: ({ href, children }) =>
    isOpenableLink(href) ? (
      <a
        href={href}
        target="_blank"
        rel="noreferrer"
        className="font-semibold text-accent-text underline"
      >
        {children}
      </a>
    ) : (
      children
    ),
  img: ({ src, alt }) =>
    isUploadedFileUrl(src) ? <img src={src} alt={alt} className="w-full rounded-2xl" /> : alt,
};

/** Replaces the default transform, which removes `tel:` links. */
function filterUrl(url: string): string | null {
  return [isOpenableLink, isUploadedFileUrl].some((isAllowed) => isAllowed(url)) ? url : null;
}

export function MarkdownBody({ bodyMd }: { bodyMd: string }): ReactNode {
  return (
    <div className="flex flex-col gap-3 text-[1rem] leading-6">
      <Markdown
        remarkPlugins={[disableConstructs]}
        components={COMPONENTS}
        urlTransform={filterUrl}
      >
        {bodyMd}
      </Markdown>
    </div>
  );
}
