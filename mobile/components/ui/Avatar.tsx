import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name, url, size = 36 }: { name: string; url?: string | null; size?: number }) {
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-surface-muted"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 48 ? 'section' : 'body'} weight="semibold" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
      {url ? <Image source={{ uri: url }} accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
