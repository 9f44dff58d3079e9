export { usePassage } from './usePassage';
export { useQuotations, useReview, type Finding } from './useQuotations';
