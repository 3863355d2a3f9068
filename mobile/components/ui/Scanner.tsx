import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useDeviceServices } from '@/services/deviceServices';
import { Notice } from './Notice';

/** A code must be out of view for this long before it is reported again. */
const RESCAN_DELAY_MS = 2000;

interface ScannerProps {
  onScan: (text: string) => void;
  /** Explains why the camera is needed, after a refusal. */
  deniedMessage: string;
}

/** A QR viewfinder. It asks for permission when its screen is focused, and reports a code in view once. */
export function Scanner({ onScan, deniedMessage }: ScannerProps) {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const isFocused = useIsFocused();
  const [isGranted, setIsGranted] = useState<boolean>();
  const lastScan = useRef({ text: '', timeMs: 0 });

  useEffect(() => {
    if (isFocused) {
      void camera.requestPermission().then(setIsGranted);
    }
  }, [camera, isFocused]);

  function handleScan(text: string) {
    const isRepeat = text === lastScan.current.text && Date.now() - lastScan.current.timeMs < RESCAN_DELAY_MS;
    lastScan.current = { text, timeMs: Date.now() };
    if (!isRepeat) {
      onScan(text);
    }
  }

  if (isGranted === false) {
    return (
      <Notice
        icon={CameraOff}
        message={deniedMessage}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  return (
    <View className="h-72 items-center justify-center overflow-hidden rounded-2xl bg-ink">
      {isGranted && isFocused && <camera.Viewfinder onScan={handleScan} />}
      <View className="pointer-events-none h-52 w-52 rounded-3xl border-2 border-white" />
    </View>
  );
}
