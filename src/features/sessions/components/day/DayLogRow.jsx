import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../../components/CardSegment';
import { haveEqualJson } from '../../../../utils/haveEqualJson';
import { GapRow } from './GapRow';
import { SessionRow } from './SessionRow';

/** Compares its props by value, because every write and every minute tick recreates the entries. */
export const DayLogRow = memo(function DayLogRow({
  entry: { type, key, ...rowProps },
  dayAt,
  isLast,
}) {
  const Row = type === 'gap' ? GapRow : SessionRow;
  return (
    <CardSegment isLast={isLast} style={isLast && styles.lastRow}>
      <Row dayAt={dayAt} {...rowProps} />
    </CardSegment>
  );
}, haveEqualJson);

const styles = StyleSheet.create({
  lastRow: { paddingBottom: 6, overflow: 'hidden' },
});
