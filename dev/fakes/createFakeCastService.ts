import type { CastService } from '@/lib/services/CastService';

/** `mode` is `unavailable`, `failing`, or anything else for a picker that opens. */
export function createFakeCastService(mode: string | null = null): CastService {
  return {
    isAvailable: () => mode !== 'unavailable',
    async showRoutePicker() {
      if (mode === 'failing') throw new Error('showRoutePicker failed in mode "failing"');
    },
  };
}
