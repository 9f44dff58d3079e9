import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

const PADDING = { paddingHorizontal: 20, paddingBottom: 20 };
/** Rows grow as their text arrives, and the list should stay at its top meanwhile. */
const UNANCHORED = { disabled: true };

const Gap = () => <View className="h-2" />;

/** A virtualised list of cards that fills the rest of a sheet. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={UNANCHORED}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}
