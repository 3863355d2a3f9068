import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';

export function ListCard({ children, onPress }: { children: ReactNode; onPress?: () => void }) {
  return (
    <Card onPress={onPress} className="gap-0.5 rounded-[20px] px-3 py-2">
      {children}
    </Card>
  );
}
