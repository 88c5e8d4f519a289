/** Rate-limit options that count by technician, so that colleagues behind one address never slow each other. */
export const perTechnician = (rate) => ({ ...rate, keyGenerator: (request) => request.technician.id });
