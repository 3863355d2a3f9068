import { TextInput } from 'react-native';
import type { CameraService, ViewfinderProps } from '@/services/camera';

/** Takes the text of a QR code from the keyboard. */
function TypedViewfinder({ onScan }: ViewfinderProps) {
  return (
    <TextInput
      aria-label="Test camera"
      placeholder="Paste QR text, press Enter"
      placeholderTextColor="silver"
      style={{ width: 190, height: 44, color: 'white', textAlign: 'center' }}
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
    />
  );
}

export const browserCamera: CameraService = { requestPermission: async () => true, Viewfinder: TypedViewfinder };
