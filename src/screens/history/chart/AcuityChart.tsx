import type { TFunction } from 'i18next';
import moment from 'moment';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EyeLabel } from '../../../components/common/EyeLabel';
import { EYES } from '../../../domain/screening/procedure';
import {
  formatAcuity,
  formatDate,
  localizeMoment,
} from '../../../locales/formats';
import {
  type CompletedTest,
  getAcuity,
} from '../../../services/api/completedTest';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { describeAcuity } from '../describeAcuity';
import { AcuityPlot } from './AcuityPlot';
import {
  ACUITY_DOMAIN,
  ACUITY_TICKS,
  type ChartLayout,
  computeChartLayout,
  normalize,
  TIME_LABEL_WIDTH,
} from './chartLayout';

const PLOT_HEIGHT = 184;
const AXIS_LABEL_HEIGHT = 20;
const AXIS_LABEL_PROPS = {
  variant: 'caption',
  isSecondary: true,
  numberOfLines: 1,
  // The labels are positioned on a fixed grid. Each value also appears in the list, which scales.
  allowFontScaling: false,
} as const;
/** Longer spans are labelled by month. */
const MAX_DAY_LABEL_SPAN_MONTHS = 6;

type ChartTranslator = TFunction<['history', 'common']>;

function describeChart(t: ChartTranslator, { data }: ChartLayout): string {
  const count = data.length;
  const first = data[0];
  const last = data[count - 1];
  return [
    t('chart.description', {
      count,
      firstDate: formatDate(first.time),
      lastDate: formatDate(last.time),
    }),
    ...EYES.map(eye =>
      t('chart.eyeDescription', {
        count,
        eye: t(`common:eye.${eye}`),
        first: describeAcuity(getAcuity(first, eye)),
        last: describeAcuity(getAcuity(last, eye)),
      }),
    ),
    t('chart.rangeDescription', {
      threshold: formatAcuity(last.referralThreshold),
    }),
  ].join(' ');
}

function getTimeFormat(t: ChartTranslator, { data }: ChartLayout): string {
  const spanMonths = moment(data[data.length - 1].time).diff(
    data[0].time,
    'months',
  );
  return spanMonths < MAX_DAY_LABEL_SPAN_MONTHS
    ? t('common:dateFormat.short')
    : t('chart.monthFormat');
}

function getLabelTop(acuity: number): number {
  const centerY = (1 - normalize(acuity, ACUITY_DOMAIN)) * PLOT_HEIGHT;
  return centerY - AXIS_LABEL_HEIGHT / 2;
}

/** The latest acuities, beside their markers. Equal eyes share one label. */
function LatestValueLabels({
  layout: { data, timeDomain },
}: {
  layout: ChartLayout;
}): ReactElement[] {
  const { colors } = useTheme();
  const styles = useStyles();
  const { time, rightAcuity, leftAcuity } = data[data.length - 1];
  const labels =
    rightAcuity === leftAcuity
      ? [{ acuity: rightAcuity, color: colors.text }]
      : [
          { acuity: rightAcuity, color: colors.rightEye },
          { acuity: leftAcuity, color: colors.leftEye },
        ];
  const left = `${normalize(time, timeDomain) * 100}%` as const;
  return labels.map(({ acuity, color }) => (
    <AppText
      key={acuity}
      variant="captionStrong"
      color={color}
      allowFontScaling={false}
      style={[styles.valueLabel, { left, top: getLabelTop(acuity) }]}
    >
      {formatAcuity(acuity)}
    </AppText>
  ));
}

/** `tests` holds at least one test, newest first. */
export function AcuityChart({
  tests,
}: {
  tests: CompletedTest[];
}): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const styles = useStyles();
  const layout = useMemo(() => computeChartLayout(tests), [tests]);
  const timeFormat = getTimeFormat(t, layout);
  return (
    <Card accessible role="img" aria-label={describeChart(t, layout)}>
      <View style={styles.legend}>
        <EyeLabel eye="R" />
        <EyeLabel eye="L" />
        <View style={styles.legendItem}>
          <View style={styles.referralSwatch} />
          <AppText variant="caption" isSecondary>
            {t('chart.referralRange')}
          </AppText>
        </View>
      </View>
      {/* The chart's gesture handler must not capture the list's scrolling. */}
      <View style={styles.chart}>
        <View style={styles.plot}>
          <AcuityPlot layout={layout} />
          {layout.labelTimes.map(time => {
            const start =
              normalize(time, layout.timeDomain) - TIME_LABEL_WIDTH / 2;
            return (
              <AppText
                key={time}
                {...AXIS_LABEL_PROPS}
                align="center"
                style={[styles.timeLabel, { left: `${start * 100}%` }]}
              >
                {localizeMoment(time).format(timeFormat)}
              </AppText>
            );
          })}
          <LatestValueLabels layout={layout} />
        </View>
        {ACUITY_TICKS.map(acuity => (
          <AppText
            key={acuity}
            {...AXIS_LABEL_PROPS}
            style={[styles.axisLabel, { top: getLabelTop(acuity) }]}
          >
            {formatAcuity(acuity)}
          </AppText>
        ))}
      </View>
      {tests.length === 1 && (
        <AppText variant="caption" isSecondary align="center">
          {t('chart.singleTestHint')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const axisLabel = { position: 'absolute', fontSize: 12 } as const;
  return {
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    referralSwatch: {
      width: 12,
      height: 12,
      borderTopWidth: 1,
      borderColor: colors.danger.foreground,
      backgroundColor: colors.danger.background,
    },
    chart: {
      paddingBottom: AXIS_LABEL_HEIGHT + spacing.xs,
      pointerEvents: 'none',
    },
    plot: { height: PLOT_HEIGHT, marginLeft: 26 },
    axisLabel,
    valueLabel: { position: 'absolute', width: 32, marginLeft: spacing.md },
    timeLabel: {
      ...axisLabel,
      top: PLOT_HEIGHT + spacing.xs,
      width: `${TIME_LABEL_WIDTH * 100}%`,
    },
  };
});
