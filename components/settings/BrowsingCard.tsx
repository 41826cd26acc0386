import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';

import { ReaderSettingsRow } from './ReaderSettingsRow';
import { SearchEngineRow } from './SearchEngineRow';
import { WebsiteDataRow } from './WebsiteDataRow';

export function BrowsingCard() {
  return (
    <Card isPadded={false}>
      <ReaderSettingsRow />
      <Divider />
      <SearchEngineRow />
      <Divider />
      <WebsiteDataRow />
    </Card>
  );
}
