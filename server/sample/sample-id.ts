/** Imports refuse ids that begin with this, so a sample supplier is never taken for a real one. */
export const SAMPLE_ID_PREFIX = 'sample-';

export const isSampleId = (id: string): boolean => id.toLowerCase().startsWith(SAMPLE_ID_PREFIX);
