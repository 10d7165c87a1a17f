export { BarcodeScreen as default } from '@/components/inventory/BarcodeScreen';
