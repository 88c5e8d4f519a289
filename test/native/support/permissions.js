// The PermissionResponse values that Expo modules resolve to.
export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
export const DENIED_PERMANENTLY = { status: 'denied', granted: false, canAskAgain: false };
