import {
  type CreateFactBody,
  createFactBodySchema,
  FIXED_FACT_LABELS,
} from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

// A fixed label is applied on submit, so a typed one survives a change of key.
const factFormSchema = z
  .transform((fact: CreateFactBody) => ({
    ...fact,
    label: FIXED_FACT_LABELS[fact.key] ?? fact.label,
  }))
  .pipe(createFactBodySchema);

/** The form of FactFields and FactValueField. It submits a complete, trimmed fact. */
export function useFactForm({
  key = 'preference',
  label = '',
  value = '',
}: Partial<CreateFactBody> = {}): UseFormReturn<CreateFactBody> {
  return useForm<CreateFactBody>({
    resolver: zodResolver(factFormSchema),
    defaultValues: { key, label: key in FIXED_FACT_LABELS ? '' : label, value },
  });
}
