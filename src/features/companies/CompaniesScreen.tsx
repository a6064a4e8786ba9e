import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CardSlice, Footnote } from '@/components/Card';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { EmptyState } from '@/components/EmptyState';
import { FollowRow } from '@/components/FollowRow';
import { BackBar, ScreenFrame, screenStyles, ScreenTitle } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useStores } from '@/core/hooks';
import { getCompanyKey, isSameCompany } from '@/core/strikes/companies';
import { spacing } from '@/theme/tokens';

import { listCompanies, searchCompanies } from './listCompanies';

const NO_MATCH = {
  icon: 'magnify',
  title: 'No match',
  message: 'Other companies appear here once they have had a local strike.',
} as const;

const NONE_FOLLOWED = {
  icon: 'bus',
  title: 'You don’t follow any company',
  message: 'Your board shows every local strike in your area.',
} as const;

export function CompaniesScreen() {
  const stores = useStores();
  const seen = useStore(stores.seenCompanies).companies;
  const followed = useStore(stores.followed).companies;
  const { areas } = useStore(stores.areas);
  const [query, setQuery] = useState('');
  const [showsFollowedOnly, setShowsFollowedOnly] = useState(false);

  const allOptions = useMemo(() => {
    const homeRegions = areas.map(({ region }) => region);
    return listCompanies([...seen, ...followed], homeRegions);
  }, [seen, followed, areas]);
  const options = searchCompanies(allOptions, query).filter(
    ({ company }) => !showsFollowedOnly || followed.some((other) => isSameCompany(other, company)),
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <ScreenTitle>Companies</ScreenTitle>
      <SearchField label="Search a company or city" value={query} onChange={setQuery} />
      {query === '' && (
        <Footnote>
          Follow the companies you use to hide other local strikes in their region. National and
          regional strikes always show.
        </Footnote>
      )}
      <ChipGroup>
        <ChoiceChip
          role="radio"
          label="All"
          isSelected={!showsFollowedOnly}
          onPress={() => setShowsFollowedOnly(false)}
        />
        <ChoiceChip
          role="radio"
          label={`Following (${followed.length})`}
          isSelected={showsFollowedOnly}
          onPress={() => setShowsFollowedOnly(true)}
        />
      </ChipGroup>
    </View>
  );
  return (
    <ScreenFrame header={<BackBar />}>
      <FlashList
        data={options}
        keyExtractor={({ company }) => getCompanyKey(company)}
        renderItem={({ item: { company, placeLabel }, index }) => (
          <CardSlice index={index} count={options.length}>
            <FollowRow company={company} title={company.name} subtitle={placeLabel} />
          </CardSlice>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyState {...(query === '' ? NONE_FOLLOWED : NO_MATCH)} />}
        contentContainerStyle={screenStyles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md, paddingBottom: spacing.md } });
