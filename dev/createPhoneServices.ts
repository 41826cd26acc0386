import { createFakeSummarizer } from '@/dev/fakes/createFakeSummarizer';
import { createNativeServices } from '@/services/native/createNativeServices';
import type { Services } from '@/services/Services';

/** Returns the services of a development build on a phone. */
export function createPhoneServices(): Services {
  return {
    ...createNativeServices(),
    summarizer: createFakeSummarizer(),
  };
}
