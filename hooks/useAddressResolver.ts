import { MAX_URL_LENGTH } from '@/constants/limits';
import { SEARCH_ENGINES } from '@/constants/searchEngines';
import { browserStrings } from '@/constants/strings/browser';
import { parseAddressInput } from '@/lib/address/parseAddressInput';

import { useStores } from './useStores';

/** Returns a function from address field text to the URL to load, or `null` when there is none. */
export function useAddressResolver(): (text: string) => string | null {
  const { preferences, toast } = useStores();

  return (text) => {
    const input = parseAddressInput(text);
    if (!input) {
      if (text.trim().length > MAX_URL_LENGTH)
        toast.getState().showError(browserStrings.addressTooLong);
      return null;
    }
    if (input.kind === 'url') return input.url;
    const { queryUrl } = SEARCH_ENGINES[preferences.getState().searchEngine];
    // encodeURIComponent throws on an unpaired surrogate.
    return queryUrl + encodeURIComponent(input.query.replace(/\p{Cs}/gu, '\uFFFD'));
  };
}
