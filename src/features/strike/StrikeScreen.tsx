import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Button, RoundButton } from '@/components/Button';
import { RowCard, SectionTitle } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FollowRow } from '@/components/FollowRow';
import { ListStatusBanner } from '@/components/ListStatusBanner';
import { BackBar, Screen, ScreenTitle } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { SourceFooter } from '@/components/SourceFooter';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { TimeZoneNote } from '@/components/TimeZoneNote';
import { useStatusTag } from '@/components/useStatusTag';
import { formatNoticeCount } from '@/core/copy/entries';
import { SCOPE_LABELS } from '@/core/copy/labels';
import { getRegionName, type Place } from '@/core/geography';
import { useSelectedArea, useStores, useStrikeList, type ListStatus } from '@/core/hooks';
import { getLocalCompanies } from '@/core/strikes/companies';
import type { Entry } from '@/core/strikes/entries';
import { getStrikePath } from '@/core/strikes/strike';
import { useShareText } from '@/core/useSystemActions';
import { spacing } from '@/theme/tokens';

import { listAdviceRows } from './adviceRows';
import {
  formatHeadline,
  formatPeriod,
  formatStrikeShareText,
  STANDING_STRIKE_SENTENCE,
} from './detailText';
import { FactsCard } from './FactsCard';
import { findStrikeDetail, type StrikeDetail } from './findStrikeDetail';
import { listGuaranteeRows } from './guaranteeRows';
import { InformationCard } from './InformationCard';
import { OfficialNotes } from './OfficialNotes';
import { listStaffRows } from './staffRows';
import { StrikeActions } from './StrikeActions';
import { StrikeFlags } from './StrikeFlags';
import { TimelineCard } from './TimelineCard';

function Heading({ entry }: { entry: Entry }) {
  const statusTag = useStatusTag(entry);
  const noticeCount = formatNoticeCount(entry);
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>
        {statusTag && <Tag {...statusTag} />}
        <Tag label={SCOPE_LABELS[entry.scope]} />
        {noticeCount && <Tag label={noticeCount} />}
      </View>
      <ScreenTitle>{formatHeadline(entry)}</ScreenTitle>
      <Text color="textMuted" isStruckThrough={entry.status !== 'active'}>
        {formatPeriod(entry)}
      </Text>
    </View>
  );
}

function ListedStrike({ detail, status }: { detail: StrikeDetail; status: ListStatus }) {
  const shareText = useShareText();
  const { entry, standingStrike } = detail;
  const { snapshot, isFresh } = status;
  const stopsServices = entry.status === 'active' && entry.windows.length > 0;
  const shareStrike = () => shareText(formatStrikeShareText(detail, snapshot, isFresh));
  const header = (
    <BackBar>
      <RoundButton icon="export-variant" label="Share this strike" onPress={shareStrike} />
    </BackBar>
  );
  return (
    <Screen header={header}>
      <Heading entry={entry} />
      <ListStatusBanner status={status} />
      <TimeZoneNote />
      <StrikeFlags entry={entry} />
      {standingStrike && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={STANDING_STRIKE_SENTENCE}
          action={{ label: 'Open', onPress: () => router.push(getStrikePath(standingStrike.id)) }}
        />
      )}
      {stopsServices && <TimelineCard detail={detail} />}
      {stopsServices && <InformationCard rows={listGuaranteeRows(detail)} />}
      <StrikeActions detail={detail} snapshot={snapshot} onShare={shareStrike} />
      <InformationCard title="Who is striking" rows={listStaffRows(entry)} />
      {stopsServices && <InformationCard title="What to do" rows={listAdviceRows(detail)} />}
      <SectionTitle>Details</SectionTitle>
      <FactsCard entry={entry} />
      {getLocalCompanies(entry.notices[0].strike).map((company) => (
        <RowCard key={company.name}>
          <FollowRow
            company={company}
            title={`Follow ${company.name}`}
            subtitle={`Hides local strikes in ${getRegionName(company.region)} at companies you don’t follow`}
          />
        </RowCard>
      ))}
      <OfficialNotes entry={entry} />
      <SourceFooter snapshot={snapshot} />
    </Screen>
  );
}

function UnlistedStrike({ status }: { status: ListStatus }) {
  const isRequesting = useStore(useStores().session, ({ requestCount }) => requestCount > 0);
  const text = status.isFresh
    ? {
        title: 'This strike is no longer listed',
        message: 'It may have finished. The board shows what is listed now.',
      }
    : {
        title: 'We can’t find this strike',
        message: 'We couldn’t download an up-to-date list to look for it. Try again in a moment.',
      };
  return (
    <Screen header={<BackBar />}>
      <ListStatusBanner status={status} />
      {isRequesting ? (
        <SkeletonRows />
      ) : (
        <>
          <EmptyState icon="calendar-search" {...text} />
          <Button label="Go to the board" onPress={() => router.dismissTo('/')} />
        </>
      )}
      <SourceFooter snapshot={status.snapshot} />
    </Screen>
  );
}

/** The places from which the user may be looking at the strike, most likely first. */
function useViewpoints(isForTrip: boolean): Place[][] {
  const stores = useStores();
  const { trip } = useStore(stores.trip);
  const { areas } = useStore(stores.areas);
  const selectedArea = useSelectedArea();
  const tripPlaces = (trip?.regions ?? []).map((region) => ({ region, province: null }));
  return [isForTrip ? tripPlaces : [], selectedArea ? [selectedArea] : [], areas];
}

export function StrikeScreen() {
  const params = useLocalSearchParams<{ id: string; for?: string }>();
  const { strikes, ...status } = useStrikeList();
  const detail = findStrikeDetail(strikes, params.id, useViewpoints(params.for === 'trip'));
  if (!detail) return <UnlistedStrike status={status} />;
  return <ListedStrike key={params.id} detail={detail} status={status} />;
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: spacing.xs },
});
