import clsx from 'clsx';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MENU_WIDTH = 232;
const MENU_MAX_HEIGHT = 400;
const MENU_RADIUS = 16;
const PAGE_MARGIN = 16;

export interface FilterOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface FilterDropdownProps<Value> {
  /** Read by screen readers, before the selected option. */
  label: string;
  options: FilterOption<Value>[];
  value: Value;
  /** True if `value` is not the default. */
  isActive: boolean;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
}

/** A row of `FilterDropdown`s, which scrolls sideways if they do not fit. */
export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-2"
    >
      {children}
    </ScrollView>
  );
}

/** A pill that shows the selected option and opens a menu. */
export function FilterDropdown<Value extends string | number>(props: FilterDropdownProps<Value>): ReactNode {
  // The library's backdrop is one accessible element, which hides the options inside it from VoiceOver.
  return useIsScreenReaderEnabled() ? <OptionSheet {...props} /> : <OptionMenu {...props} />;
}

function OptionSheet<Value extends string | number>(props: FilterDropdownProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const sheet = useDisclosure();

  function selectOption(option: FilterOption<Value>): void {
    onChange(option.value);
    sheet.close();
  }

  return (
    <>
      <FilterPill {...getPillProps(props)} isOpen={sheet.props.isOpen} onPress={sheet.open} />
      <Sheet {...sheet.props} title={label}>
        <SheetBody>
          <View role="radiogroup" className="-mx-4">
            {options.map((option) => (
              <OptionRow
                key={option.value}
                option={option}
                isSelected={option.value === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </SheetBody>
      </Sheet>
    </>
  );
}

function OptionMenu<Value extends string | number>(props: FilterDropdownProps<Value>): ReactNode {
  const { label, options, value, isDisabled, onChange } = props;
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const anchorRef = useRef<View>(null);
  const dropdownRef = useRef<IDropdownRef>(null);
  const [anchorLeft, setAnchorLeft] = useState(0);

  function openMenu(): void {
    anchorRef.current?.measureInWindow((left) => {
      setAnchorLeft(left);
      dropdownRef.current?.open();
    });
  }

  function selectOption(option: FilterOption<Value>): void {
    onChange(option.value);
    dropdownRef.current?.close();
  }

  // The library's own touchables have no role, checked state or pressed state, so the pill and rows bring theirs.
  return (
    <View ref={anchorRef} collapsable={false}>
      <Dropdown
        ref={dropdownRef}
        mode="auto"
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        disable={isDisabled}
        autoScroll={false}
        maxHeight={MENU_MAX_HEIGHT}
        activeColor={colors['surface-selected']}
        selectedTextProps={{ style: { display: 'none' } }}
        flatListProps={{ role: 'radiogroup', accessibilityLabel: label, initialNumToRender: options.length }}
        containerStyle={{
          left: Math.max(PAGE_MARGIN, Math.min(anchorLeft, windowWidth - MENU_WIDTH - PAGE_MARGIN)),
          width: MENU_WIDTH,
          // The library adds Android's status bar height, which edge-to-edge coordinates already include.
          marginTop: -(StatusBar.currentHeight ?? 0),
          overflow: 'hidden',
          borderWidth: 1,
          borderRadius: MENU_RADIUS,
          borderColor: colors['border-strong'],
          backgroundColor: colors['surface-modal'],
        }}
        renderRightIcon={(isOpen = false) => (
          <FilterPill {...getPillProps(props)} isOpen={isOpen} onPress={openMenu} />
        )}
        renderItem={(option: FilterOption<Value>) => (
          <OptionRow
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        )}
        onChange={selectOption}
      />
    </View>
  );
}

function getPillProps<Value>(props: FilterDropdownProps<Value>): Omit<FilterPillProps, 'isOpen' | 'onPress'> {
  const { label, options, value, isActive, isDisabled } = props;
  const selectedOption = options.find((option) => option.value === value);
  return { label, text: selectedOption?.label ?? '', icon: selectedOption?.icon, isActive, isDisabled };
}

interface FilterPillProps {
  /** Read by screen readers, before `text`. */
  label: string;
  /** The filter's current value. */
  text: string;
  icon?: IconName;
  isActive: boolean;
  isOpen: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The button of a filter that opens a menu or a sheet. */
export function FilterPill(props: FilterPillProps): ReactNode {
  const { label, text, icon, isActive, isDisabled, isOpen, onPress } = props;
  const enabledColor = isActive ? 'primary-text' : 'foreground';
  const color = isDisabled ? 'foreground-muted' : enabledColor;

  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isOpen}
      disabled={isDisabled}
      className="py-1"
      onPress={onPress}
    >
      <View className="rounded-full bg-surface">
        <View
          className={clsx(
            'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3',
            isActive ? 'border-primary/50 bg-primary/15' : 'border-border bg-transparent',
          )}
        >
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text variant="meta" weight="semibold" color={color}>
            {text}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} color={color} />
        </View>
      </View>
    </Touchable>
  );
}

interface OptionRowProps {
  option: FilterOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      className="min-h-11 flex-row items-center gap-2.5 px-4 py-2"
      onPress={onPress}
    >
      {option.icon && <Icon name={option.icon} size={18} color="foreground-muted" />}
      <View className="flex-1">
        <Text weight={isSelected ? 'semibold' : 'regular'}>{option.label}</Text>
        {option.description ? <Text variant="caption">{option.description}</Text> : null}
      </View>
      {isSelected && <Icon name="checkmark" size={18} color="primary-text" />}
    </Touchable>
  );
}
