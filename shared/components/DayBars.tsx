import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/lib/i18n';
import { space, useScheme } from '@/theme';
import { Copy } from './Copy';

const TALLEST_BAR = 84;
const EMPTY_BAR = 3;

type Props = {
  days: { day: Date; count: number }[];
  /** Writes each bar's count and weekday, for which a week has room. */
  labelled?: boolean;
};

export function DayBars({ days, labelled }: Props) {
  const scheme = useScheme();
  const formats = useFormats();
  const most = Math.max(1, ...days.map(({ count }) => count));

  return (
    <View style={[styles.chart, { gap: labelled ? space.tight : 2 }]}>
      {days.map(({ day, count }) => (
        <View
          key={day.getTime()}
          accessible
          aria-label={`${formats.day(day)}: ${formats.number(count)}`}
          style={styles.day}
        >
          {labelled && <BarLabel text={formats.number(count)} />}
          <View
            style={{
              height: EMPTY_BAR + (TALLEST_BAR * count) / most,
              borderRadius: 3,
              backgroundColor: count > 0 ? scheme.link : scheme.edge,
            }}
          />
          {labelled && <BarLabel text={formats.weekday(day)} />}
        </View>
      ))}
    </View>
  );
}

function BarLabel({ text }: { text: string }) {
  return (
    <Copy kind="tiny" ink="quiet" centred numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Copy>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: TALLEST_BAR, flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, gap: space.hair },
});
