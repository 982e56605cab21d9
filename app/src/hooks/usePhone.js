import { createContext, useContext } from 'react';

export const Services = createContext(null);

/** {phone, api, session}, as thunks get them. */
export const useServices = () => useContext(Services);

/** The open database and sync engine. The screens are mounted anew when a wipe replaces it. */
export const usePhone = () => useServices().phone;
