import type { Favorite } from '@/lib/records/favorite';
import type { PlaybackPosition } from '@/lib/records/playbackPosition';
import type { Visit } from '@/lib/records/visit';
import type { CoreServices } from '@/lib/services/CoreServices';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import { createVideoKey } from '@/lib/video/createVideoKey';

import { createRandom } from './createRandom';
import { TEXT_GENERATORS } from './sampleText';

const VISIT_INTERVAL_MS = 97 * 60_000;
const SAMPLE_SITES = [
  { url: 'https://example.org/', title: 'Tidewater', isWatch: false },
  { url: 'https://fieldnotes.example/', title: 'Field Notes', isWatch: false },
  {
    url: 'https://lectures.example/',
    title: 'Lecture 7: Tides, orbits and resonance',
    isWatch: true,
  },
  { url: 'https://serial.example/', title: 'The Salt Road', isWatch: false },
  { url: 'https://yam.example/', title: 'מה שהמגדלור זוכר על הנמל הישן', isWatch: false },
  {
    url: `https://minutes.harbour-commissioners-of-the-northern-estuary.example/${'appendix/'.repeat(40)}`,
    title: 'Minutes of the annual meeting on moorings, dredging and lights, '.repeat(4).trim(),
    isWatch: false,
  },
];

export function generateSampleFavorites(crypto: CryptoProvider): Favorite[] {
  return SAMPLE_SITES.map(({ url, title, isWatch }, index) => ({
    id: crypto.createUuid(),
    url,
    title,
    kind: isWatch ? 'watch' : 'site',
    createdAt: new Date(Date.UTC(2025, 0, index + 1)).toISOString(),
  }));
}

/** Returns visits to the sample sites' front pages, then to generated pages of those sites. */
export function generateSampleVisits(crypto: CryptoProvider, visitCount: number): Visit[] {
  return Array.from({ length: visitCount }, (_item, index) => {
    const site = SAMPLE_SITES[index % SAMPLE_SITES.length];
    const visitedAt = new Date(Date.now() - index * VISIT_INTERVAL_MS).toISOString();
    const visit = { ...site, id: crypto.createUuid(), visitedAt };
    if (index < SAMPLE_SITES.length) return visit;

    const title = TEXT_GENERATORS.en.generateTitle(createRandom(index));
    const slug = title.toLowerCase().replace(/\W+/g, '-');
    return {
      ...visit,
      url: `${site.url}${index}/${slug}`,
      title: `${title} – ${site.title.slice(0, 30)}`,
    };
  });
}

/** Returns a position for two in three watched pages, starting at 1:02:15 of the sample lecture. */
function generateSamplePositions(visits: Visit[]): PlaybackPosition[] {
  return visits
    .filter((visit) => visit.isWatch)
    .filter((_visit, index) => index % 3 !== 2)
    .map(({ url, visitedAt }, index) => ({
      videoKey: createVideoKey(url, 'https://lectures.example/media/tides.mp4')!,
      pageUrl: url,
      positionSec: 3_735 / (index + 1),
      durationSec: 5_400,
      updatedAt: visitedAt,
    }));
}

export async function writeSampleHistory(
  { crypto, keyValueStorage }: CoreServices,
  visitCount: number
): Promise<void> {
  const favorites = generateSampleFavorites(crypto);
  const visits = generateSampleVisits(crypto, visitCount);
  await keyValueStorage.setItem('pagewren:favorites', JSON.stringify(favorites));
  await keyValueStorage.setItem('pagewren:visits', JSON.stringify(visits));
  const positions = generateSamplePositions(visits);
  await keyValueStorage.setItem('pagewren:playbackPositions', JSON.stringify(positions));
}
