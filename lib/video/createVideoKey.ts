import { MAX_URL_LENGTH } from '@/constants/limits';
import { normalizeUrl } from '@/lib/address/normalizeUrl';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

/** Generic names, then those of CloudFront, S3, Google Cloud, Akamai, nginx and Wowza. */
const SIGNATURE_PARAMETER =
  /^(?:sig|signature|hmac|token|access_token|auth|auth_key|exp|expires?|expiry|policy|key-pair-id|awsaccesskeyid|x-amz-[\w-]+|googleaccessid|keyname|x-goog-[\w-]+|hdnts|hdntl|hdnea|__token__|md5|wowzatoken\w+)=/i;
/** Azure's start and expiry times. The names are too short to trust without its `sig`. */
const AZURE_TIME_PARAMETER = /^(?:st|se|skt|ske)=/;

function removeSignature(url: URL): string {
  const isAzureSigned = url.searchParams.has('sig') && url.searchParams.has('sv');
  const parameters = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !SIGNATURE_PARAMETER.test(parameter))
    .filter((parameter) => !(isAzureSigned && AZURE_TIME_PARAMETER.test(parameter)));
  return `${url.origin}${url.pathname}?${parameters.join('&')}`;
}

/** Returns a key that is equal across visits to one video, or `null` if a URL is not stable. */
export function createVideoKey(pageUrl: string, sourceUrl: string): string | null {
  if (pageUrl.length > MAX_URL_LENGTH || sourceUrl.length > MAX_URL_LENGTH) return null;
  const source = parseHttpUrl(sourceUrl);
  if (!source || !parseHttpUrl(pageUrl)) return null;
  return `${normalizeUrl(pageUrl)} ${normalizeUrl(removeSignature(source))}`;
}
