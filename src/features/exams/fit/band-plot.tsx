import { memo, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { bandOf, type ComputedReading } from '@/domain/fit/reading';
import { type Scale, zDigits } from '@/domain/fit/z-score';
import { useT } from '@/i18n';
import { FIT_STATUS } from '@/parts/fit-badge';
import { View } from '@/platform/view';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles, useColours } from '@/ui/theme';

const MARKER = 14;

const Bands = memo(function Bands({ scale, band }: { scale: Scale; band: number }) {
  const styles = useStyles();
  const colours = useColours();
  return scale.labels.map((label, index) => (
    <View
      key={label}
      style={[styles.band, index === band && { backgroundColor: colours[FIT_STATUS[label]] }]}
    />
  ));
});

/** Where the student stands on three equal bands. A value beyond them sits at the end. */
export function BandPlot({
  reading,
  style,
}: {
  reading: ComputedReading;
  style?: ViewProps['style'];
}): ReactElement {
  const styles = useStyles();
  const { value, scale } = reading;
  const position = Math.max(0.02, Math.min(0.98, 0.5 + value / (6 * scale.threshold)));
  return (
    <View aria-hidden style={[styles.plot, style]}>
      <Bands scale={scale} band={bandOf(reading)} />
      <View style={[styles.marker, { left: `${position * 100}%` }]} />
    </View>
  );
}

/** The name and range of each band, to stand under the plot. */
export function BandKey({ scale }: { scale: Scale }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { threshold, labels } = scale;
  const edge = zDigits(threshold, scale);
  const ranges = [`< −${edge}`, `±${edge}`, `${scale.labelOf(threshold) === labels[2] ? '≥' : '>'} ${edge}`];
  return (
    <Row aria-hidden gap="xs" style={styles.key}>
      {labels.map((label, index) => (
        <Text key={label} variant="caption" tone="muted" centred style={styles.name}>
          {`${t(`exams.fit.labels.${label}`)}\n${ranges[index]}`}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  plot: { height: MARKER, flexDirection: 'row', alignItems: 'center', gap: 2 },
  band: { flex: 1, height: 6, borderRadius: 2, backgroundColor: colours.line },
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
  key: { alignItems: 'flex-start' },
  name: { flex: 1 },
}));
