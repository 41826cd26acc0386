import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { settingsStrings } from '@/constants/strings/settings';

import { NoticeRow } from './NoticeRow';

const { privacy, contentUse } = settingsStrings;

export function AboutCard() {
  return (
    <Card isPadded={false}>
      <NoticeRow
        icon="shield-checkmark"
        title={privacy.title}
        subtitle={privacy.subtitle}
        sections={[
          { icon: 'shield-checkmark-outline', ...privacy.noServer },
          { icon: 'phone-portrait-outline', ...privacy.deviceOnly },
          { icon: 'globe-outline', ...privacy.requests },
          { icon: 'cloud-outline', ...privacy.sync },
          { icon: 'glasses-outline', ...privacy.incognito },
        ]}
      />
      <Divider />
      <NoticeRow
        icon="document-text"
        title={contentUse.title}
        subtitle={contentUse.subtitle}
        sections={[
          { icon: 'ribbon-outline', ...contentUse.authorization },
          { icon: 'play-outline', ...contentUse.videos },
        ]}
      />
    </Card>
  );
}
