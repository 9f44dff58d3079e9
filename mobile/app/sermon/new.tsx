export { NewSermonScreen as default } from '@/components/newSermon/NewSermonScreen';
