export { TankStack as default } from '@/features/startup/tank-stack';

/** A link straight to a sheet or page still has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
