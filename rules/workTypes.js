export const WORK_TYPES = Object.freeze(['breakdown', 'installation', 'upgrade', 'maintenance', 'training']);
