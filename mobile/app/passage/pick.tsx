export { PassagePickScreen as default } from '@/components/bible/PassagePickScreen';
