import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { hideToast, showToast, useToast } from '../../services/ui/toast';

const REFUSED = 'Not saved: ';

/** The error of a list belongs either to the whole or to one of its entries. */
const firstMessage = (errors) => Object.values(errors).flat().find(Boolean).message;

/**
 * A form that is checked by the same schema from rules/ as the server uses. A field's error may be
 * out of sight, so a Save that is refused also says why in a toast.
 */
export function useRulesForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const handleSubmit = (save) =>
    form.handleSubmit(
      (values) => {
        if (useToast.getState().toast?.message.startsWith(REFUSED)) hideToast();
        return save(values);
      },
      (errors) => showToast(REFUSED + firstMessage(errors)),
    );
  return { ...form, handleSubmit };
}
