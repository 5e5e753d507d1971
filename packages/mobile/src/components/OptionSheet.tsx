import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { matchesSearch } from '../helpers/search';
import { spacing } from '../theme';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** On iOS, calls onSelect only after the sheet has closed. Required if it opens a native screen. */
  isSelectionDeferred?: boolean;
}

/** A modal picker. A long list gets a search field. */
export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  onClose,
  isSelectionDeferred = false,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const deferredOptionRef = useRef<Option<Value>>(null);

  const closeSheet = () => {
    setSearchText('');
    onClose();
  };

  const matchingOptions = options.filter(option =>
    matchesSearch(`${option.label} ${option.description ?? ''}`, searchText),
  );

  const selectOption = (option: Option<Value>) => {
    if (isSelectionDeferred && Platform.OS === 'ios') {
      deferredOptionRef.current = option;
    } else {
      onSelect(option.value);
    }
    closeSheet();
  };

  const selectDeferredOption = () => {
    const option = deferredOptionRef.current;
    deferredOptionRef.current = null;
    if (option) {
      onSelect(option.value);
    }
  };

  return (
    <ModalSheet {...sheetProps} onClose={closeSheet} onDismiss={selectDeferredOption}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View style={styles.search}>
          <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            title="Nothing matches"
            message="Check the spelling."
          />
        }
        renderItem={({ item: option, index }) => {
          const isSelected = option.value === selectedValue;
          return (
            <ListRow
              title={option.label}
              subtitle={option.description}
              label={isSelected ? `${option.label}, selected` : option.label}
              leading={option.leading}
              trailing={isSelected && <Icon icon={Check} color="accent" />}
              isTrailingCompact
              hasChevron={false}
              hasSeparator={index < matchingOptions.length - 1}
              onPress={() => selectOption(option)}
            />
          );
        }}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
