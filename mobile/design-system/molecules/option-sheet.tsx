import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Icon, type IconName, Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { filterOptions } from "@/design-system/molecules/filter-options";
import { ListSeparator } from "@/design-system/molecules/list-frame";
import { OptionRow } from "@/design-system/molecules/option-row";
import { SheetModal, type SheetProps } from "@/design-system/molecules/sheet-modal";
import { TextField } from "@/design-system/molecules/text-field";
import { SPACING } from "@/design-system/tokens";

type OptionValue = string | number | null | undefined;

export type SheetOption<Value> = {
  value: Value;
  label: string;
  subline?: string;
  icon?: IconName;
  /** Searched but not shown. */
  keywords?: string;
};

type OptionSheetProps<Value> = SheetProps & {
  options: readonly SheetOption<Value>[];
  value: Value;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
  search?: { label: string; emptyMessage: string };
};

/** A single-choice picker. `children` appear above the options. */
export function OptionSheet<Value extends OptionValue>(
  props: OptionSheetProps<Value>,
): ReactElement {
  return (
    <SheetModal {...props}>
      <OptionList {...props} />
    </SheetModal>
  );
}

function OptionList<Value extends OptionValue>({
  title,
  options,
  value,
  onSelect,
  onClose,
  search,
  children,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState("");
  const matchingOptions = filterOptions(options, query);

  function selectOption(option: SheetOption<Value>): void {
    onSelect(option.value);
    onClose();
  }

  return (
    <>
      {search && (
        <View style={[layout.column, styles.header]}>
          <TextField
            label={search.label}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
              <View style={styles.searchIcon}>
                <Icon name="magnify" color="muted" />
              </View>
            }
          />
          {matchingOptions.length === 0 && (
            <Text role="status" color="muted">
              {search.emptyMessage}
            </Text>
          )}
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            title={item.label}
            subline={item.subline}
            icon={item.icon}
            checked={item.value === value}
            onPress={() => selectOption(item)}
          />
        )}
        initialNumToRender={16}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : null}
        keyboardShouldPersistTaps="handled"
        style={search && styles.searchableList}
        contentContainerStyle={[layout.column, layout.scrollContent]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  searchIcon: { paddingRight: SPACING.gap },
  // A constant basis keeps the search field still while the number of matches changes.
  searchableList: { flexBasis: 520 },
});
