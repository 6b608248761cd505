import { ScrollView, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { measureColumn } from '../../utils/tableColumns.js';
import MarkdownText from './MarkdownText.js';

const CELL_PADDING = 10;
const CHARACTER_WIDTH = 8;

function getCellSource(cell) {
  return cell.children[0].content;
}

/** Rows are laid out separately, so every cell of a column gets the same width and growth factor. */
function listColumnStyles(rows, fontScale) {
  return rows[0].children.map((_, columnIndex) => {
    const { minLength, maxLength } = measureColumn(
      rows.map((row) => getCellSource(row.children[columnIndex])),
    );
    const textWidth = (minLength + 1) * CHARACTER_WIDTH * fontScale;
    return { width: textWidth + 2 * CELL_PADDING, flexGrow: maxLength };
  });
}

/** `table` is an AST node. It scrolls sideways when it is wider than the screen. */
export default function MarkdownTable({ table }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rows = table.children.flatMap((section) => section.children);
  const columnStyles = listColumnStyles(rows, fontScale);

  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.fill}>
      <View style={styles.fill}>
        {rows.map((row, rowIndex) => (
          <View key={row.key} style={[styles.row, rowIndex === 0 ? styles.head : styles.bodyRow]}>
            {row.children.map((cell, columnIndex) => (
              <View key={cell.key} style={[styles.cell, columnStyles[columnIndex]]}>
                <MarkdownText
                  source={getCellSource(cell)}
                  variant={rowIndex === 0 ? 'label' : 'secondary'}
                  color="text"
                  style={{ textAlign: cell.attributes.style?.replace('text-align:', '') }}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 0,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  head: { backgroundColor: colors.surfaceMuted },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 8 },
}));
