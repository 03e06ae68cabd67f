import { useContext } from 'react';
import { AdaptersContext } from './adapters';

export const useServices = () => useContext(AdaptersContext);
