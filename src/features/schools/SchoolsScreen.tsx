import { StyleSheet, View } from 'react-native';

import { AnswerFlaps, getFlapAnswer } from '@/components/AnswerFlaps';
import { BoardPanel, PanelHeading, PanelSection } from '@/components/BoardPanel';
import { TextButton } from '@/components/Button';
import { Footnote, RowCard, SectionTitle } from '@/components/Card';
import { ListStatusBanner } from '@/components/ListStatusBanner';
import { BackBar, Screen, ScreenTitle } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { Text } from '@/components/Text';
import { formatUnavailableSentence, LOADING_SENTENCE } from '@/core/copy/source';
import { TURNOUT_SENTENCE } from '@/core/schools';
import { useSchools } from '@/core/useSchools';
import { useOpenLink } from '@/core/useSystemActions';
import { spacing } from '@/theme/tokens';

import { SchoolDayRow } from './SchoolDayRow';

export function SchoolsScreen() {
  const openLink = useOpenLink();
  const { days, answer, headline, source, checkedLabel, listStatus } = useSchools();
  const flapAnswer = getFlapAnswer(answer, listStatus.isLoading);
  const sentences = {
    strike: `${headline}. ${TURNOUT_SENTENCE} Your school will tell you whether it opens.`,
    noStrike: `${headline}.`,
    unavailable: formatUnavailableSentence(listStatus.snapshot),
  };
  return (
    <Screen header={<BackBar />}>
      <ScreenTitle>Schools</ScreenTitle>
      <ListStatusBanner status={listStatus} />
      <BoardPanel>
        <PanelSection>
          <PanelHeading title="Today and the next 7 days" />
          <AnswerFlaps subject="Schools" answer={flapAnswer} />
          <Text>{flapAnswer === 'loading' ? LOADING_SENTENCE : sentences[answer]}</Text>
        </PanelSection>
      </BoardPanel>
      {days.length > 0 && <SectionTitle>Scheduled</SectionTitle>}
      {days.length === 0 && listStatus.isLoading ? (
        <SkeletonRows />
      ) : (
        <RowCard>
          {days.map((schoolDay) => (
            <SchoolDayRow key={schoolDay.day} schoolDay={schoolDay} />
          ))}
        </RowCard>
      )}
      <View>
        <Footnote>{`Source: ${source.name}, ${checkedLabel}.`}</Footnote>
        <View style={styles.link}>
          <TextButton role="link" label="Open the dashboard" onPress={() => openLink(source.url)} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: spacing.xs } });
