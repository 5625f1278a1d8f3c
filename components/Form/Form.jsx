import { createContext } from 'react';
import { FormProvider } from 'react-hook-form';

/** The enclosing form's submit handler, for the return key of its last field. */
export const SubmitContext = createContext(null);

export default function Form({ form, onSubmit, children }) {
    return (
        <FormProvider {...form}>
            <SubmitContext value={onSubmit}>{children}</SubmitContext>
        </FormProvider>
    );
}
