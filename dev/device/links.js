import { showNotice } from './systemLayer.js';

export default {
  call: async (phone) => void showNotice(`A phone would now call ${phone}`),
  openSettings: async () => void showNotice("A phone would now open Fieldslip's permissions"),
  openExactAlarmSettings: null,
};
