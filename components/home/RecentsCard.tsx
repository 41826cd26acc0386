import { StyleSheet, View } from 'react-native';

import { openSavedSites } from '@/components/savedSites/savedSitesTabs';
import { SiteRow } from '@/components/savedSites/SiteRow';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { SPACING } from '@/constants/layout';
import { homeStrings } from '@/constants/strings/home';
import { useAppStore } from '@/hooks/useStores';
import { formatVisitTimeOrDay } from '@/lib/savedSites/formatVisitTime';
import { listRecentVisits } from '@/lib/savedSites/listRecentVisits';

const MAX_RECENT_COUNT = 5;

export function RecentsCard({ onOpen }: { onOpen(url: string): void }) {
  const visits = useAppStore('visits', (state) => state.visits);
  return (
    <Card>
      <CardHeading
        icon="time"
        title={homeStrings.recents}
        action={{ label: homeStrings.seeAll, onPress: () => openSavedSites('history') }}
      />
      <View style={styles.rows}>
        {listRecentVisits(visits, MAX_RECENT_COUNT).map((visit) => (
          <SiteRow
            key={visit.id}
            site={visit}
            isWatch={visit.isWatch}
            detail={formatVisitTimeOrDay(visit.visitedAt)}
            onPress={() => onOpen(visit.url)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
