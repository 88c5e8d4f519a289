import { useContext } from 'react';
import ServicesContext from '../context/ServicesContext.js';

export default function useServices() {
  return useContext(ServicesContext);
}
