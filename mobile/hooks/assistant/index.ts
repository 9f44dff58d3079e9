export { useAssistantRequest, type Blocked } from './useAssistantRequest';
export { useConversation, type Conversation, type Turn } from './useConversation';
export { useRequestsLeft } from './useRequestsLeft';
export { useUndo } from './useUndo';
export { useUnsentText } from './useUnsentText';
