export { usePassage } from './usePassage';
export { quotationsQuery, useQuotations, useReview, type Finding } from './useQuotations';
