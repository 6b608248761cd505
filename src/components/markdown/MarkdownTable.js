import { ScrollView, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import MarkdownText from './MarkdownText.js';

const CELL_PADDING = 10;
const CHARACTER_WIDTH = 8;
const MAX_COLUMN_CHARACTERS = 18;

function getCellSource(cell) {
  return cell.children[0].content;
}

/** Rows are laid out separately, so a column's width is estimated from its longest cell. */
function estimateColumnWidths(rows, fontScale) {
  return rows[0].children.map((_, columnIndex) => {
    const lengths = rows.map((row) => getCellSource(row.children[columnIndex]).length + 1);
    const characterCount = Math.min(Math.max(...lengths), MAX_COLUMN_CHARACTERS);
    return characterCount * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
  });
}

/** `table` is an AST node. It scrolls sideways when it is wider than the screen. */
export default function MarkdownTable({ table }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rows = table.children.flatMap((section) => section.children);
  const columnWidths = estimateColumnWidths(rows, fontScale);

  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.fill}>
      <View style={styles.fill}>
        {rows.map((row, rowIndex) => (
          <View key={row.key} style={[styles.row, rowIndex === 0 ? styles.head : styles.bodyRow]}>
            {row.children.map((cell, columnIndex) => (
              <View key={cell.key} style={[styles.cell, { width: columnWidths[columnIndex] }]}>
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
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: 8 },
}));
