import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RoundButton } from '@/components/Button';
import { CardSlice } from '@/components/Card';
import { EntryRow } from '@/components/EntryRow';
import { ScreenFrame, screenStyles } from '@/components/Screen';
import { SourceFooter } from '@/components/SourceFooter';
import type { Area } from '@/core/areas';
import { useRuntime, useSelectedArea, useStrikeList, useToday } from '@/core/hooks';
import { useSchools } from '@/core/useSchools';
import { useShareText } from '@/core/useSystemActions';
import { spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AreaSwitcher } from './AreaSwitcher';
import { BoardSummary } from './BoardSummary';
import { formatBoardShareText } from './boardText';
import { deriveBoard } from './deriveBoard';

function AreaBoard({ area }: { area: Area }) {
  const { stores, runSync, updateTime } = useRuntime();
  const colors = useColors();
  const shareText = useShareText();
  const today = useToday();
  const { strikes, ...status } = useStrikeList();
  const schoolDays = useSchools().days;
  const followed = useStore(stores.followed).companies;
  const [showsHidden, setShowsHidden] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { snapshot, isFresh } = status;
  const board = useMemo(
    () => deriveBoard({ strikes, area, followed, showsHidden, today, isFresh }),
    [strikes, area, followed, showsHidden, today, isFresh],
  );
  const hidden = showsHidden ? [] : board.hidden;
  const context = { area, hidden, schoolDays, snapshot, isFresh };

  async function refreshLists(): Promise<void> {
    setIsRefreshing(true);
    await runSync();
    setIsRefreshing(false);
  }

  const header = (
    <View style={screenStyles.bar}>
      <AreaSwitcher area={area} />
      <RoundButton
        icon="export-variant"
        label="Share the list"
        onPress={() => shareText(formatBoardShareText(board, context, updateTime()))}
      />
    </View>
  );
  return (
    <ScreenFrame isTab header={header}>
      <FlashList
        testID="board-list"
        data={board.scheduled}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={board.scheduled.length}>
            <EntryRow entry={item} showsPlace={area.province === null} />
          </CardSlice>
        )}
        ListHeaderComponent={
          <BoardSummary
            board={board}
            context={context}
            status={status}
            showsHidden={showsHidden}
            onToggleHidden={() => setShowsHidden(!showsHidden)}
          />
        }
        ListHeaderComponentStyle={board.scheduled.length > 0 && styles.summary}
        ListFooterComponent={<SourceFooter snapshot={snapshot} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={screenStyles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshLists()}
            tintColor={colors.textMuted}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </ScreenFrame>
  );
}

export function BoardScreen() {
  const area = useSelectedArea();
  return area ? <AreaBoard area={area} /> : null;
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
