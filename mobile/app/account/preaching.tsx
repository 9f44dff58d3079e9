export { PreachingScreen as default } from '@/components/settings/PreachingScreen';
