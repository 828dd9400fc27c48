import { type ReactElement, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  renderRules,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { useOpenLink } from '../../hooks/useOpenLink';
import { colors, fonts, radii, spacing, typography } from '../../utils/theme';
import { ArticleImage } from './ArticleImage';
import { ArticleTable, ArticleTableCell } from './ArticleTable';

// The library's default parser is typographic, and would turn "501(c)(3)" into "501©(3)".
const markdownParser = MarkdownIt({ linkify: true });
// With every country's domain, a degree such as "M.Sc" would become a link.
markdownParser.linkify.tlds([
  'com',
  'edu',
  'gov',
  'info',
  'io',
  'net',
  'org',
  'us',
]);

const renderTableCell: RenderFunction = (node, children, parents) => (
  <ArticleTableCell
    key={node.key}
    table={parents.find(({ type }) => type === 'table')!}
    columnIndex={node.index}
  >
    {children}
  </ArticleTableCell>
);

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={styles.heading}>
    {children}
  </View>
);

function createRules(openLink: (url: string) => void): RenderRules {
  return {
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    heading4: renderHeading,
    heading5: renderHeading,
    heading6: renderHeading,
    link: (node, children) => (
      <Text
        key={node.key}
        role="link"
        style={markdownStyles.link}
        onPress={() => openLink(node.attributes.href)}
      >
        {children}
      </Text>
    ),
    image: node => (
      <ArticleImage
        key={node.key}
        uri={node.attributes.src}
        description={node.content}
      />
    ),
    // The library's rule draws a bullet if any enclosing list has bullets, so it is given only the nearest.
    list_item: (node, children, parents, ...styleArguments) =>
      renderRules.list_item!(
        node,
        children,
        parents.slice(0, 1),
        ...styleArguments,
      ),
    table: (node, children) => (
      <ArticleTable key={node.key}>{children}</ArticleTable>
    ),
    th: renderTableCell,
    td: renderTableCell,
  };
}

interface MarkdownArticleProps {
  markdown: string;
}

/** Renders Markdown. HTML in `markdown` is shown as text. */
export function MarkdownArticle({
  markdown,
}: MarkdownArticleProps): ReactElement {
  const openLink = useOpenLink();
  const rules = useMemo(() => createRules(openLink), [openLink]);
  return (
    <Markdown
      markdownit={markdownParser}
      rules={rules}
      style={markdownStyles}
      onLinkPress={url => {
        openLink(url);
        // Returning true would make the library open `url` without a scheme check.
        return false;
      }}
    >
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg },
});

const majorHeading = { ...typography.figure, color: colors.heading };
const minorHeading = { ...typography.section, color: colors.heading };
const codeBlock = {
  borderWidth: 0,
  borderRadius: radii.sm,
  backgroundColor: colors.neutralBackground,
};

const markdownStyles = StyleSheet.create({
  body: { ...typography.article, color: colors.body },
  heading1: majorHeading,
  heading2: majorHeading,
  heading3: minorHeading,
  heading4: minorHeading,
  heading5: minorHeading,
  heading6: minorHeading,
  paragraph: { marginTop: spacing.sm, marginBottom: spacing.sm },
  strong: {
    fontFamily: fonts.semibold,
    fontWeight: 'normal',
    color: colors.heading,
  },
  em: { fontFamily: fonts.italic, fontStyle: 'normal' },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  list_item: { marginVertical: spacing.xs },
  // On iOS the bullet is a middle dot, which is faint in the regular weight.
  bullet_list_icon: {
    fontFamily: fonts.display,
    marginLeft: spacing.xs,
    color: colors.primary,
  },
  ordered_list_icon: { marginLeft: spacing.xs, color: colors.primary },
  blockquote: {
    marginLeft: 0,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderColor: colors.accent,
    backgroundColor: colors.tintLight,
  },
  hr: { marginVertical: spacing.lg, backgroundColor: colors.fieldBorder },
  thead: { fontFamily: fonts.semibold, backgroundColor: colors.tintLight },
  tr: { borderColor: colors.fieldBorder },
  code_inline: codeBlock,
  code_block: codeBlock,
  fence: codeBlock,
});
