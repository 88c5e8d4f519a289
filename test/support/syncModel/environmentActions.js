import fc from 'fast-check';
import { MINUTE_MS } from '../linkedPhone.js';
import { NETWORK_FAULTS } from './network.js';
import { TECHNICIAN_NAMES } from './simulation.js';

export function repairNetwork({ phone }) {
  phone.network.fault = null;
  phone.network.releaseDelayed();
  phone.device.network.setConnected(true);
}

/** What the network, time and the offices do. */
export const ENVIRONMENT_ACTIONS = {
  injectNetworkFault: {
    weight: 5,
    parameters: {
      fault: fc.constantFrom(...NETWORK_FAULTS),
      pathSuffix: fc.oneof(fc.constant(''), fc.constantFrom('/reports', '/technicians', '/tasks', '/done')),
    },
    run: ({ phone }, { fault, pathSuffix }) => Object.assign(phone.network, { fault, pathSuffix }),
  },

  goOffline: { run: ({ phone }) => phone.device.network.setConnected(false) },
  repairNetwork: { weight: 4, run: repairNetwork },

  advanceTime: {
    weight: 2,
    parameters: { minutes: fc.constantFrom(1, 5, 30, 90) },
    run: ({ simulation }, { minutes }) => simulation.advanceTime(minutes),
  },

  reissueCode: {
    parameters: { technicianIndex: fc.nat(TECHNICIAN_NAMES.length - 1) },
    run: ({ office }, { technicianIndex }) =>
      office.issuedCodes.push(office.issueCode(office.technicians[technicianIndex])),
  },

  addTask: {
    parameters: { dueInMinutes: fc.constantFrom(-30, 30, 180, 3000) },
    run: ({ simulation, office }, { dueInMinutes }) =>
      office.addTask({
        customerName: 'Φούρνος Δοκιμής',
        dueAt: new Date(simulation.clock.now + dueInMinutes * MINUTE_MS).toISOString(),
      }),
  },

  cancelTask: {
    run({ office }) {
      const task = office.tasks.findLast(({ status }) => status === 'open');
      if (task) office.cancelTask(task);
    },
  },
};
