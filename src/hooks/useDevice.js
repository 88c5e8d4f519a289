import useServices from './useServices.js';

export default function useDevice() {
  return useServices().device;
}
