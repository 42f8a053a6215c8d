import { FlatList } from 'react-native';

import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { ClassGridCell } from './ClassGridCell';

const ROWS_PER_BATCH = 4;
const MOUNTED_VIEWPORT_COUNT = 7;

export function ClassGrid({ classes, header, emptyState, ref }) {
  const styles = useStyles();
  const columnCount = useLargeText() ? 1 : 2;

  return (
    // FlatList cannot change numColumns while mounted.
    <FlatList
      key={columnCount}
      ref={ref}
      testID="class-grid"
      data={classes}
      numColumns={columnCount}
      renderItem={({ item }) => <ClassGridCell videoClass={item} columnCount={columnCount} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

// Each cell is padded by half the gap, which the content's own padding leaves out.
const useStyles = createStylesHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl - spacing.md / 2,
    paddingBottom: spacing.lg,
  },
  header: { paddingHorizontal: spacing.md / 2 },
}));
