import { clamp } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { colors, radii, spacing } from '../../utils/theme';

/** Generous for the article's font, so that a column fits its longest word. */
const CHARACTER_WIDTH = 10.5;
/** A longer text wraps between its words. */
const WRAP_CHARACTER_COUNT = 14;
/** Only a link or the like is longer, and it may break. */
const MAX_CHARACTER_COUNT = 28;

function getText(node: ASTNode): string {
  return node.children.length === 0
    ? node.content
    : node.children.map(getText).join('');
}

function countColumnCharacters(table: ASTNode, columnIndex: number): number {
  const texts = table.children
    .flatMap(section => section.children)
    .map(row => getText(row.children[columnIndex]!));
  const counts = texts.flatMap(text => [
    Math.min(text.length, WRAP_CHARACTER_COUNT),
    ...text.split(' ').map(word => word.length),
  ]);
  return clamp(Math.max(...counts), 2, MAX_CHARACTER_COUNT);
}

/** Scrolls sideways when its columns are wider than the screen. */
export function ArticleTable({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View style={styles.table}>{children}</View>
    </ScrollView>
  );
}

interface ArticleTableCellProps {
  table: ASTNode;
  columnIndex: number;
  children: ReactNode;
}

export function ArticleTableCell({
  table,
  columnIndex,
  children,
}: ArticleTableCellProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textWidth =
    countColumnCharacters(table, columnIndex) * CHARACTER_WIDTH * fontScale;
  return (
    <View style={[styles.cell, { width: textWidth + 2 * spacing.sm }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginVertical: spacing.sm },
  content: { flexGrow: 1 },
  table: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderRadius: radii.sm,
    borderColor: colors.fieldBorder,
  },
  cell: { flexGrow: 1, padding: spacing.sm },
});
