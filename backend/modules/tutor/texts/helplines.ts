type Helpline = { numbers: string[]; emergency: string };

const UNITED_KINGDOM = { numbers: ['Childline 0800 1111'], emergency: '999' };

/** By the device's region, not its language. Elsewhere none is named: 116 111 is not universal. */
export const HELPLINES: Partial<Record<string, Helpline>> = {
  GB: UNITED_KINGDOM,
  UK: UNITED_KINGDOM,
  US: { numbers: ['988'], emergency: '911' },
  UA: { numbers: ['116 111', '0 800 500 225'], emergency: '112' },
  DE: { numbers: ['116 111 (Mo–Sa 14–20)', '0800 111 0 111'], emergency: '112' },
  PL: { numbers: ['116 111'], emergency: '112' },
  ES: { numbers: ['900 20 20 10'], emergency: '112' },
  FR: { numbers: ['119'], emergency: '112' },
  IT: { numbers: ['19696'], emergency: '112' },
};
