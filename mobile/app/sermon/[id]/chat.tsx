export { ChatScreen as default } from '@/components/workspace/Workspace';
