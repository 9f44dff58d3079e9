export { PassageScreen as default } from '@/components/passage/PassageScreen';
