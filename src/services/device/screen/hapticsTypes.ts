/** They must be told apart without looking. */
export type Haptic = 'tick' | 'success' | 'finish';
