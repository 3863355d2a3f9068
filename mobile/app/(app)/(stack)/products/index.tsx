export { ProductPickerScreen as default } from '@/components/screens/products/ProductPickerScreen';
