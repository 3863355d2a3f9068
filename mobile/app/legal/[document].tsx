import { useLocalSearchParams } from 'expo-router';
import { LEGAL_DOCUMENTS } from '@/components/account/LegalLinks';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { LegalScreen } from '@/components/screens/legal/LegalScreen';

export default function LegalRoute() {
  const params = useLocalSearchParams();
  const document = LEGAL_DOCUMENTS.find((name) => name === params.document);
  return document ? <LegalScreen document={document} /> : <NotFoundScreen />;
}
