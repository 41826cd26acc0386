import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { NoticeSheet, type Notice } from './NoticeSheet';

/** A row that opens its full text in a sheet. */
export function NoticeRow({ icon, ...notice }: Notice & { icon: IconName }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={notice.title}
        subtitle={notice.subtitle}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NoticeSheet {...notice} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
