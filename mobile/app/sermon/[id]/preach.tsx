export { PreachScreen as default } from '@/components/preach/PreachScreen';
