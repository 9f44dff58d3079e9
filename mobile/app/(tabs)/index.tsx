export { SermonListScreen as default } from '@/components/sermons/SermonListScreen';
