import useAction from './useAction.js';

/** A function that dials a phone number. */
export default function useCall() {
  return useAction(({ device }, phone) => device.links.call(phone)).run;
}
