import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { JoinedRow } from '@/components/ui/JoinedRow';
import { ListSearchField } from '@/components/ui/ListSearchField';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SCREEN_GUTTER, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { useBottomBarInset } from '@/hooks/useBottomBarInset';
import { useTheme } from '@/hooks/useTheme';
import type { Site } from '@/lib/records/site';
import { listSiteRows } from '@/lib/savedSites/listSiteRows';

interface Props<T> {
  /** Sites by heading. */
  groups: Map<string, T[]>;
  emptyState: EmptyStateProps;
  /** Shown beside the first heading, except during a search. */
  action?: ReactNode;
  renderSite(site: T): ReactNode;
}

/** A searchable list of sites under headings. */
export function SiteList<T extends Site & { id: string }>({
  groups,
  emptyState,
  action,
  renderSite,
}: Props<T>) {
  const { colors } = useTheme();
  const paddingBottom = useBottomBarInset();
  const [query, setQuery] = useState('');
  const rows = useMemo(() => listSiteRows(groups, query), [groups, query]);

  if (groups.size === 0) {
    return (
      <ScreenScrollView isCentered>
        <EmptyState {...emptyState}>
          <Button label={savedSitesStrings.openWebsite} onPress={() => router.navigate('/')} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <>
      <ListSearchField
        label={savedSitesStrings.search}
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      {rows.length === 0 ? (
        <ScreenScrollView>
          <EmptyState icon="search-outline" {...savedSitesStrings.noResults} />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
          renderItem={({ item: row, index }) =>
            row.type === 'site' ? (
              <JoinedRow isFirst={row.isFirst} isLast={row.isLast}>
                {renderSite(row.site)}
              </JoinedRow>
            ) : (
              <View style={styles.heading}>
                <AppText variant="label" role="heading" color={colors.secondaryText}>
                  {row.title}
                </AppText>
                {index === 0 && query === '' && action}
              </View>
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SCREEN_GUTTER },
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
