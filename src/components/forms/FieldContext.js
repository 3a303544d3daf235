import { createContext } from 'react';

/** What a form's container tells its fields. The default serves a field outside any container. */
export const FieldContext = createContext({ isDisabled: false });
