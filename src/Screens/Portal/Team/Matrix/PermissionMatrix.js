import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Card from '../../../../Components/Card';
import EmptyState from '../../../../Components/EmptyState';
import { resolveLevels } from '../../../../Core/team/permissionMatrix';
import { makeStyles } from '../../../../Themes';
import LevelPicker from './LevelPicker';
import MatrixHeader from './MatrixHeader';
import {
  getColumnStyle,
  getRenderedIndexes,
  GROUP_COLUMN_WIDTH,
  HEADER_HEIGHT,
  NAME_COLUMN_WIDTH,
  ROW_HEIGHT,
} from './matrixLayout';
import MatrixRow from './MatrixRow';

// [row offset, column offset]
const ARROW_OFFSETS = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

const findNearestIndex = (indexes, index) =>
  indexes.includes(index) ? index : indexes[0];

/**
 * Groups by targets, with a pinned header and name column. Only the cells near
 * the viewport are mounted. It is one tab stop; the arrow keys move inside it.
 */
const PermissionMatrix = ({
  groups,
  rows,
  query,
  onQueryChange,
  getLevel,
  onChange,
  isDisabled,
}) => {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const gridId = useId();
  const [viewport, setViewport] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const [focusedCell, setFocusedCell] = useState({
    rowIndex: 1,
    columnIndex: 0,
  });
  const { rowIndexes, columnIndexes } = getRenderedIndexes(
    viewport,
    rows.length,
    groups.length,
  );
  const tabStopRowIndex = findNearestIndex(
    rowIndexes.filter(index => !rows[index].isHeading),
    focusedCell.rowIndex,
  );
  const tabStopColumnIndex = findNearestIndex(
    columnIndexes,
    focusedCell.columnIndex,
  );
  const getCellId = (rowIndex, columnIndex) =>
    `${gridId}-${rowIndex}-${columnIndex}`;
  const updateViewport = changes =>
    setViewport(current => ({ ...current, ...changes }));

  const moveFocus = (event, rowIndex, columnIndex) => {
    if (ARROW_OFFSETS[event.key]) {
      event.preventDefault();
      const [rowOffset, columnOffset] = ARROW_OFFSETS[event.key];
      const rowDistance = rows[rowIndex + rowOffset]?.isHeading
        ? rowOffset * 2
        : rowOffset;
      const cell = document.getElementById(
        getCellId(rowIndex + rowDistance, columnIndex + columnOffset),
      );
      cell?.focus({ preventScroll: true });
      cell?.parentElement.scrollIntoView({
        block: 'nearest',
        inline: 'nearest',
      });
    }
  };

  const renderCell = (rowIndex, columnIndex) => (
    <View
      key={groups[columnIndex].id}
      role="gridcell"
      aria-colindex={columnIndex + 2}
      onFocus={() => setFocusedCell({ rowIndex, columnIndex })}
      onKeyDown={event => moveFocus(event, rowIndex, columnIndex)}
      style={getColumnStyle(columnIndex)}
    >
      <LevelPicker
        id={getCellId(rowIndex, columnIndex)}
        group={groups[columnIndex]}
        target={rows[rowIndex]}
        isTabStop={
          rowIndex === tabStopRowIndex && columnIndex === tabStopColumnIndex
        }
        isDisabled={isDisabled}
        onChange={onChange}
        {...resolveLevels(getLevel, groups[columnIndex].id, rows[rowIndex])}
      />
    </View>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <ScrollView
        role="grid"
        aria-label={t('tabs.rights')}
        aria-rowcount={rows.length + 1}
        aria-colcount={groups.length + 1}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          updateViewport({ x: contentOffset.x, y: contentOffset.y })
        }
        onLayout={({ nativeEvent: { layout } }) =>
          updateViewport({ width: layout.width, height: layout.height })
        }
        style={[styles.scroller, rows.length === 0 && styles.emptyScroller]}
        contentContainerStyle={{
          minWidth: NAME_COLUMN_WIDTH + groups.length * GROUP_COLUMN_WIDTH,
          height: HEADER_HEIGHT + rows.length * ROW_HEIGHT,
        }}
      >
        <MatrixHeader
          groups={groups}
          columnIndexes={columnIndexes}
          query={query}
          onQueryChange={onQueryChange}
        />
        {rowIndexes.map(rowIndex => (
          <MatrixRow
            key={`${rows[rowIndex].targetType}:${rows[rowIndex].targetId}`}
            row={rows[rowIndex]}
            rowIndex={rowIndex}
          >
            {!rows[rowIndex].isHeading &&
              columnIndexes.map(columnIndex =>
                renderCell(rowIndex, columnIndex),
              )}
          </MatrixRow>
        ))}
      </ScrollView>
      {rows.length === 0 && (
        <EmptyState
          isCompact
          title={t('common:noResults')}
          message={t('common:noResultsHint')}
        />
      )}
    </Card>
  );
};

const useStyles = makeStyles(() => ({
  card: { flex: 1 },
  scroller: {
    overflowX: 'auto',
    // Keeps a focused cell clear of the pinned header and name column.
    scrollPaddingTop: HEADER_HEIGHT,
    scrollPaddingLeft: NAME_COLUMN_WIDTH,
  },
  emptyScroller: { flexGrow: 0 },
}));

export default PermissionMatrix;
