export { EditScreen as default } from '@/components/workspace/Workspace';
