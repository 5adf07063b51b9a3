import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form that is checked by the same schema from rules/ as the server uses. */
export const useRulesForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });
