import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows. Each row draws its top border, and the group clips the first one. */
export function RowGroup({ children }: { children: ReactNode }) {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <Card className="py-0">
      <View className="overflow-hidden">
        <View className="-mt-px">{children}</View>
      </View>
    </Card>
  );
}
