/** Joins class names; where two set the same property, the later one wins. */
export { cn as classNames } from '@gluestack-ui/utils/nativewind-utils';
