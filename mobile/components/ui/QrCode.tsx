import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** The smallest QR code is 21 modules wide, so this share of the width is at least four modules. */
const QUIET_ZONE_RATIO = 4 / 21;

/** Black on white in both themes. */
export function QrCode({ value, label, size = 240 }: { value: string; label: string; size?: number }) {
  return (
    <View accessible role="img" aria-label={label} className="self-center overflow-hidden rounded-2xl bg-white">
      <QRCode value={value} size={size} quietZone={size * QUIET_ZONE_RATIO} />
    </View>
  );
}
