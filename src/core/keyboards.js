/** The props that give each kind of field its keyboard. */
export const KEYBOARDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  vatNumber: { inputMode: 'numeric', autoCorrect: false },
  address: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
};
