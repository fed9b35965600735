import { isUploadedFileUrl } from '@mohir-usta/common/markdownUrls';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Markdown, {
  hasParents,
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { Text } from '../../components/Text';
import { layout } from '../../constants/layout';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownLink } from './MarkdownLink';
import { markdownStyles } from './markdownStyles';

// The console's preview accepts the same syntax. The typographer would rewrite Uzbek apostrophes,
// and code spans would swallow the backticks that people type instead of them.
const PARSER = MarkdownIt('commonmark', { html: false, typographer: false }).disable([
  'backticks',
  'code',
  'fence',
]);

function renderTextGroup(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactNode {
  return parents.some((parent) => parent.type.startsWith('heading')) ? (
    <Text
      key={node.key}
      role="heading"
      variant="heading"
      color="primary"
      style={[layout.shrink, markdownStyles.heading]}
    >
      {children}
    </Text>
  ) : (
    <Text key={node.key} style={markdownStyles.textgroup}>
      {children}
    </Text>
  );
}

function renderImage(node: ASTNode): ReactNode {
  const url: unknown = node.attributes.src;
  const alt = String(node.attributes.alt);
  return isUploadedFileUrl(url) ? (
    <MarkdownImage key={node.key} url={url} alt={alt} />
  ) : (
    renderTextGroup(node, [alt], [])
  );
}

/** The library's own link, blocklink and image rules would open or load any URL. */
const RULES: RenderRules = {
  text: (node) => node.content,
  textgroup: renderTextGroup,
  // Outside emphasis, the parser already starts a new text group after a hard break.
  hardbreak: (_node, _children, parents) => hasParents(parents, 'textgroup') && '\n',
  image: renderImage,
  link: (node, children) => (
    <MarkdownLink key={node.key} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
};

export function MarkdownBody({ bodyMd }: { bodyMd: string }): ReactNode {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={markdownStyles} mergeStyle={false}>
      {bodyMd}
    </Markdown>
  );
}
