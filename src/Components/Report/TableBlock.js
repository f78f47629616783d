import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../Themes';
import Text from '../Text';
import AttachmentBlock from './AttachmentBlock';
import LabelledBlock from './LabelledBlock';
import ShowMoreButton from './ShowMoreButton';

const ROW_BATCH_SIZE = 50;
const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 6;
const MAX_UNWRAPPED_LENGTH = 12;
const MAX_WEIGHT = 40;

// React Native has no table layout, so widths are estimated from text lengths.
const getColumnLayout = (column, texts, fontScale) => {
  const length = [...column.label.split(' '), ...texts].reduce(
    (maxLength, text) => Math.max(maxLength, text.length),
    1,
  );
  const unwrappedLength = column.isNumeric
    ? length
    : Math.min(length, MAX_UNWRAPPED_LENGTH);
  return {
    width: unwrappedLength * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
    flexGrow: Math.min(Math.max(length, column.label.length), MAX_WEIGHT),
  };
};

const TableRow = ({
  columns,
  cells,
  cellRole = 'cell',
  style,
  ...textProps
}) => {
  const styles = useStyles();

  return (
    <View role="row" style={[styles.row, style]}>
      {columns.map(({ id, layout, isNumeric }, index) => (
        <View key={id} role={cellRole} style={[styles.cell, layout]}>
          <Text
            selectable
            variant="bodySmall"
            align={isNumeric ? 'right' : 'left'}
            {...textProps}
          >
            {cells[index]}
          </Text>
        </View>
      ))}
    </View>
  );
};

const getFooterCells = ({ label, cells: [firstCell, ...otherCells] }) => [
  `${label} ${firstCell}`.trim(),
  ...otherCells,
];

/** A table's rows and totals, followed by the rows' photos and signatures. */
const TableBlock = ({
  block: { label, footer, ...table },
  loadAttachmentUri,
}) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [shownCount, setShownCount] = useState(ROW_BATCH_SIZE);
  const rows = table.rows.slice(0, shownCount);
  const footerCells = footer && getFooterCells(footer);
  const columns = table.columns.map((column, index) => {
    const texts = rows.map(row => row.cells[index]);
    const footerTexts = footerCells ? [footerCells[index]] : [];
    const layout = getColumnLayout(
      column,
      [...texts, ...footerTexts],
      fontScale,
    );
    return { ...column, layout };
  });

  return (
    <>
      <LabelledBlock label={label}>
        <ScrollView
          horizontal
          tabIndex={0}
          style={styles.frame}
          contentContainerStyle={styles.content}
        >
          <View role="table" aria-label={label} style={styles.content}>
            <TableRow
              columns={columns}
              cells={columns.map(column => column.label)}
              cellRole="columnheader"
              variant="captionStrong"
              color="textSecondary"
              style={styles.header}
            />
            {rows.map(row => (
              <TableRow key={row.id} columns={columns} cells={row.cells} />
            ))}
            {footer && (
              <TableRow columns={columns} cells={footerCells} variant="label" />
            )}
          </View>
        </ScrollView>
        <ShowMoreButton
          hiddenCount={table.rows.length - shownCount}
          onPress={() => setShownCount(shownCount + ROW_BATCH_SIZE)}
        />
      </LabelledBlock>
      {rows
        .flatMap(row => row.attachmentBlocks)
        .map(attachmentBlock => (
          <AttachmentBlock
            key={attachmentBlock.id}
            block={attachmentBlock}
            loadAttachmentUri={loadAttachmentUri}
          />
        ))}
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  frame: {
    flexGrow: 0,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  content: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    paddingHorizontal: CELL_PADDING,
    borderTopWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  header: {
    alignItems: 'flex-end',
    borderTopWidth: 0,
    backgroundColor: colors.inputFill,
  },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
}));

export default TableBlock;
