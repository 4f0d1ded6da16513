import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { WeekVolume } from '../../../domain/dashboard/contracts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { DIRECTION_ICONS } from '../mail/mailAppearance';
import { Chip, Row, Stack, Text, Touchable } from '../ui';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;
const SERIES = ['in', 'out'] as const;
const SERIES_TONES = { in: 'info', out: 'success' } as const;

type Series = (typeof SERIES)[number];

interface WeeklyChartProps {
  weeks: WeekVolume[];
  onSelect: (series: Series, week: WeekVolume, title: string) => void;
}

interface WeekBarProps extends Pick<WeeklyChartProps, 'onSelect'> {
  week: WeekVolume;
  series: Series;
  maxCount: number;
}

function WeekBar({ week, series, maxCount, onSelect }: WeekBarProps) {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles();
  const { colors, radii, spacing, tones } = useTheme();
  const { formatNumber, formatShortDate } = useFormatters();
  const count = week[series];
  const title = t(`dashboard.week.${series}`, {
    date: formatShortDate(week.startDate),
  });
  return (
    <Touchable
      aria-label={t('common:field.labelledValue', {
        label: title,
        value: formatNumber(count),
      })}
      onPress={() => onSelect(series, week, title)}
      style={[styles.bar, series === 'out' && styles.reversed]}
    >
      <Text variant="captionStrong" color={count > 0 ? 'secondary' : 'muted'}>
        {formatNumber(count)}
      </Text>
      <Svg
        width={spacing.lg}
        height={Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount)}
      >
        <Rect
          width="100%"
          height="100%"
          rx={radii.sm}
          fill={count > 0 ? tones[SERIES_TONES[series]].accent : colors.border}
        />
      </Svg>
    </Touchable>
  );
}

/** Incoming mail rises above the dates and outgoing mail hangs below, so colour isn't the only sign. */
export function WeeklyChart({ weeks, onSelect }: WeeklyChartProps) {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const { formatShortDate } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const maxCount = Math.max(1, ...weeks.flatMap(week => [week.in, week.out]));
  const scrollToLatestWeek = () =>
    scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <Stack gap="sm">
      <Row wrap>
        {SERIES.map(series => (
          <Chip
            key={series}
            tone={SERIES_TONES[series]}
            icon={DIRECTION_ICONS[series]}
            label={t(`direction.${series}`)}
          />
        ))}
      </Row>
      <ScrollView
        horizontal
        ref={scrollRef}
        onLayout={scrollToLatestWeek}
        contentContainerStyle={styles.weeks}
      >
        {weeks.map(week => (
          <View key={week.startDate} style={styles.week}>
            <WeekBar
              week={week}
              series="in"
              maxCount={maxCount}
              onSelect={onSelect}
            />
            <Text
              variant="caption"
              color="muted"
              align="center"
              style={styles.date}
            >
              {formatShortDate(week.startDate)}
            </Text>
            <WeekBar
              week={week}
              series="out"
              maxCount={maxCount}
              onSelect={onSelect}
            />
          </View>
        ))}
      </ScrollView>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  weeks: { flexGrow: 1 },
  week: { flexGrow: 1 },
  date: { padding: spacing.xs, paddingHorizontal: spacing.sm },
  bar: {
    height: MAX_BAR_HEIGHT + spacing.lg,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  reversed: { flexDirection: 'column-reverse' },
}));
