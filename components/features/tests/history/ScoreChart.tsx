import { format } from 'date-fns/format';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Polygon, Polyline, Svg, Text as SvgText } from 'react-native-svg';

import { PASS_SCORE, QUESTION_COUNT, type AttemptScore } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { FONT_FAMILIES } from '@/src/theme/fonts';
import { useColors } from '@/src/theme/ThemeContext';

import { CHART_HEIGHT, getPointX, getScoreY, hasDateLabel, PLOT_MARGIN } from './chartGeometry';

const GRID_SCORES = [0, QUESTION_COUNT / 2, QUESTION_COUNT];
const LABEL_FONT = { fontFamily: FONT_FAMILIES.medium, fontSize: 11 };

/** Above this many points, full-size markers would overlap. */
const MAX_LARGE_MARKER_COUNT = 12;

interface ScoreChartProps {
  /** Oldest first. */
  attempts: AttemptScore[];
}

function GridLine({ score, width }: { score: number; width: number }): ReactNode {
  const colors = useColors();
  const isPassLine = score === PASS_SCORE;
  const y = getScoreY(score);
  return (
    <G>
      <Line
        x1={PLOT_MARGIN.left}
        x2={width}
        y1={y}
        y2={y}
        stroke={isPassLine ? colors.warning : colors.border}
        strokeDasharray={isPassLine ? [4, 4] : undefined}
      />
      <SvgText
        {...LABEL_FONT}
        x={PLOT_MARGIN.left - 7}
        y={y + 4}
        textAnchor="end"
        fill={isPassLine ? colors.warning : colors.textMuted}
      >
        {isPassLine ? t('tests.chart.pass') : String(score)}
      </SvgText>
    </G>
  );
}

function ScoreSeries({ attempts, width }: ScoreChartProps & { width: number }): ReactNode {
  const colors = useColors();
  const pointCount = attempts.length;
  const points = attempts.map((attempt, index) => ({
    ...attempt,
    x: getPointX(index, pointCount, width),
    y: getScoreY(attempt.score),
  }));
  const lineCoordinates = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseCoordinates = [pointCount - 1, 0]
    .map((index) => `${getPointX(index, pointCount, width)},${getScoreY(0)}`)
    .join(' ');
  const isDense = pointCount > MAX_LARGE_MARKER_COUNT;
  const strokeProps = { stroke: colors.primaryGraphic, strokeWidth: isDense ? 2 : 3 };
  return (
    <G>
      <Polygon
        points={`${lineCoordinates} ${baseCoordinates}`}
        fill={colors.primaryGraphic}
        fillOpacity={0.13}
      />
      <Polyline {...strokeProps} points={lineCoordinates} fill="none" strokeLinejoin="round" />
      {points.map(({ id, submittedAt, x, y }, index) => (
        <Fragment key={id}>
          <Circle {...strokeProps} cx={x} cy={y} r={isDense ? 2 : 5} fill={colors.surface} />
          {hasDateLabel(index, pointCount, width) && (
            <SvgText
              {...LABEL_FONT}
              x={x}
              y={CHART_HEIGHT - 6}
              textAnchor="middle"
              fill={colors.textMuted}
            >
              {format(submittedAt, 'd MMM')}
            </SvgText>
          )}
        </Fragment>
      ))}
    </G>
  );
}

export function ScoreChart({ attempts }: ScoreChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('tests.chart.description', {
        scores: attempts.map(({ score }) => score).join(', '),
        total: QUESTION_COUNT,
        passScore: PASS_SCORE,
      })}
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          {[...GRID_SCORES, PASS_SCORE].map((score) => (
            <GridLine key={score} score={score} width={width} />
          ))}
          {attempts.length > 0 && <ScoreSeries attempts={attempts} width={width} />}
        </Svg>
      )}
    </View>
  );
}
