import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip';

// The row opens with the selected chip at this distance from its left edge.
const SELECTED_CHIP_OFFSET = 140;

/**
 * A scrolling single choice. Each of `options` is `{ id, name, colour }`, with `colour` optional.
 * The row extends by `parentPadding` on both sides, so that chips scroll to the container's edge.
 */
export function ChipGroup({ label, options, selectedId, parentPadding, isCompact, onSelect }) {
  const scrollViewRef = useRef(null);
  const [initialSelectedId] = useState(selectedId);

  function scrollToChip({ nativeEvent }) {
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -parentPadding }}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {options.map(({ id, name, colour }) => (
        <Chip
          key={id}
          label={name}
          colour={colour}
          isCompact={isCompact}
          isSelected={id === selectedId}
          onLayout={id === initialSelectedId ? scrollToChip : undefined}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6 },
});
