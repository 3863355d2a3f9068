import { useLocalSearchParams } from 'expo-router';
import { ProductScreen } from '@/components/screens/products/ProductScreen';

export default function ProductRoute() {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return <ProductScreen productId={productId} />;
}
