import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { copyText } from '@/utils/copyText';
import { IconButton } from './IconButton';

export function CallButton({ label, phone }: { label: string; phone: string }) {
  // A tablet cannot open a tel: link, so it copies the number instead.
  return (
    <IconButton
      icon={Phone}
      label={label}
      onPress={() => void Linking.openURL(`tel:${phone}`).catch(() => copyText(phone))}
    />
  );
}
