export { BibleScreen as default } from '@/components/bible/BibleScreen';
