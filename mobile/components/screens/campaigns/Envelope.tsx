import Gift from 'lucide-react-native/icons/gift';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** How far the flap rises, in points. */
const FLAP_TRAVEL = 44;

/** A red packet. When `amountText` arrives, the seal spins and the flap rises to reveal it. */
export function Envelope({ amountText }: { amountText: string | null }) {
  const isOpen = amountText !== null;
  const progress = useDerivedValue(() => withSpring(isOpen ? 1 : 0, { duration: 900 }), [isOpen]);
  const flapStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: -FLAP_TRAVEL * progress.value }] }),
    [progress],
  );
  const sealStyle = useAnimatedStyle(() => ({ transform: [{ rotateY: `${360 * progress.value}deg` }] }), [progress]);
  const amountStyle = useAnimatedStyle(
    () => ({ opacity: progress.value, transform: [{ scale: 0.5 + progress.value / 2 }] }),
    [progress],
  );
  return (
    <View className="h-48 w-[152px] overflow-hidden rounded-2xl bg-festive-bright">
      <Animated.View style={flapStyle}>
        <View className="-mx-6 h-24 rounded-b-[80px] bg-festive" />
        <Animated.View style={sealStyle}>
          <View className="-mt-6 h-12 w-12 items-center justify-center self-center rounded-full bg-gold">
            <Icon icon={Gift} tone="festive" />
          </View>
        </Animated.View>
      </Animated.View>
      <Animated.View style={amountStyle}>
        <Text variant="title" tone="white" className="text-center">
          {amountText}
        </Text>
      </Animated.View>
    </View>
  );
}
