export { PdfScreen as default } from '@/features/vehicles/pdf/PdfScreen';
