import { Pressable, View } from 'react-native';
import type { Option } from './ChipGroup';
import { Text } from './Text';

export function SegmentTabs<Value>({
  options,
  value,
  onChange,
}: {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}) {
  return (
    <View role="tablist" className="mx-4 mb-1 flex-row border-b border-border">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 items-center justify-center active:opacity-60"
          >
            <Text weight={isSelected ? 'semibold' : 'medium'} tone={isSelected ? 'foreground' : 'foreground-muted'}>
              {option.label}
            </Text>
            {isSelected && <View className="absolute inset-x-0 -bottom-px h-0.5 bg-foreground" />}
          </Pressable>
        );
      })}
    </View>
  );
}
