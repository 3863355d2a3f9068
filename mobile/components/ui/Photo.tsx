import { getMediaPath, type MediaVariant } from '@tandian/contracts';
import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useDeviceServices } from '@/services/deviceServices';
import { Icon } from './Icon';

interface PhotoProps {
  /** A public photo. */
  mediaId?: string | null;
  /** A signed or local URL, used when there is no `mediaId`. */
  url?: string | null;
  variant?: MediaVariant;
  /** Shown while the photo loads, and when there is none. */
  fallbackIcon?: LucideIcon;
  /** Sets the size. */
  className: string;
}

export function Photo({ mediaId, url, variant = 'thumbnail', fallbackIcon = ImageIcon, className }: PhotoProps) {
  const { apiUrl } = useDeviceServices();
  const uri = mediaId ? apiUrl + getMediaPath(mediaId, variant) : url;
  return (
    <View
      aria-hidden
      className={twMerge('items-center justify-center overflow-hidden rounded-xl bg-surface-muted', className)}
    >
      <Icon icon={fallbackIcon} size={26} tone="foreground-muted" />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
