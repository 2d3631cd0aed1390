import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ParticipantView } from '@/src/hooks/useCall';
import { spacingScale } from '@/src/theme/tokens';

import { ParticipantTile } from './ParticipantTile';

type Props = { participants: ParticipantView[] };

function splitIntoRows(participants: ParticipantView[], columnCount: number): ParticipantView[][] {
  const rowCount = Math.ceil(participants.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) =>
    participants.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** Enlarges the video that the user tapped, or else the first one. Without video, all tiles are equal. */
export function ParticipantGrid({ participants }: Props): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const videoParticipants = participants.filter(({ videoTrack }) => videoTrack);
  const enlarged = videoParticipants.find(({ id }) => id === selectedId) ?? videoParticipants[0];
  const others = participants.filter((participant) => participant !== enlarged);
  const equalColumnCount = others.length > 2 ? 2 : 1;

  return (
    <View style={styles.grid}>
      {enlarged && (
        <View style={styles.enlarged}>
          <ParticipantTile key={enlarged.id} participant={enlarged} />
        </View>
      )}
      {splitIntoRows(others, enlarged ? 4 : equalColumnCount).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((participant) => (
            <ParticipantTile
              key={participant.id}
              participant={participant}
              isSmall={Boolean(enlarged) || others.length > 4}
              onEnlarge={participant.videoTrack ? () => setSelectedId(participant.id) : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacingScale.sm },
  enlarged: { flex: 2.4 },
  row: { flex: 1, flexDirection: 'row', gap: spacingScale.sm },
});
