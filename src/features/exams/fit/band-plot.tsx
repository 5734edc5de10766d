import type { ReactElement } from 'react';
import { View } from 'react-native';

import { bandOf, type ComputedReading } from '@/domain/fit/reading';
import { zDigits } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { FIT_STATUS } from '@/parts/fit-badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles, useColours } from '@/ui/theme';

const MARKER = 14;

/** Where the student stands on three equal bands. A value beyond them sits at the end. */
export function BandPlot({
  reading,
  labelled,
}: {
  reading: ComputedReading;
  labelled?: boolean;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const colours = useColours();
  const { value, scale } = reading;
  const position = Math.max(0.02, Math.min(0.98, 0.5 + value / (6 * scale.threshold)));
  const band = bandOf(reading);
  const ranges = [
    `< ${zDigits(-scale.threshold, scale)}`,
    `±${zDigits(scale.threshold, scale)}`,
    `${scale.labelOf(scale.threshold) === scale.labels[2] ? '≥' : '>'} ${zDigits(scale.threshold, scale)}`,
  ];

  return (
    <Column aria-hidden gap="xs">
      <View style={styles.plot}>
        {scale.labels.map((label, index) => (
          <View
            key={label}
            style={[styles.band, { backgroundColor: colours[index === band ? FIT_STATUS[label] : 'line'] }]}
          />
        ))}
        <View style={[styles.marker, { left: `${position * 100}%` }]} />
      </View>
      {labelled && (
        <Row gap="xs" style={styles.labels}>
          {scale.labels.map((label, index) => (
            <Column key={label} grow>
              <Text variant="caption" tone="muted" centred>
                {`${t(`exams.fit.labels.${label}`)}\n${ranges[index]}`}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  plot: { height: MARKER, flexDirection: 'row', alignItems: 'center', gap: 2 },
  band: { flex: 1, height: 6, borderRadius: 2 },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: MARKER / 2,
    borderWidth: 3,
    borderColor: colours.ink,
    backgroundColor: colours.surface,
  },
  labels: { alignItems: 'flex-start' },
}));
