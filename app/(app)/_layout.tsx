export { SignedInLayout as default } from '@/screens/root/SignedInLayout';

/** A screen opened by a link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
