import { zodResolver } from '@hookform/resolvers/zod';
import { briefSchema, type Brief } from '@tertius/core/schemas';
import { readStartingPassage } from '@tertius/core/scripture';
import { useForm } from 'react-hook-form';

const formSchema = briefSchema.superRefine(({ sourceType, sourceText }, context) => {
  const passage = sourceType === 'passage' ? readStartingPassage(sourceText) : null;
  if (passage && !passage.ok)
    context.addIssue({ code: 'custom', path: ['sourceText'], message: passage.message });
});

/** Defaults may arrive from storage after the form has opened; they never replace what was typed. */
export const useBriefForm = (defaults: Brief) =>
  useForm<Brief>({
    values: defaults,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(formSchema),
  });
