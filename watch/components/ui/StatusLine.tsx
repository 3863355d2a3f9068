import { Text, type TextTone } from '@/components/ui/Text';

export function StatusLine({ text, tone = 'foreground-muted' }: { text: string; tone?: TextTone }) {
  return (
    <Text variant="micro" tone={tone} aria-live="polite" className="pb-1 text-center">
      {text}
    </Text>
  );
}
