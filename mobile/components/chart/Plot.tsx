import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useAccent } from '@/components/ui/accent';
import { colors, fonts, spacing, tint, typography } from '@/constants/theme';
import { formatNumber } from '@/utils/format';
import { CHART_HEIGHT, labelledIndexes, type ChartLayout } from './chartLayout';

interface Props {
  points: readonly { tick: string; year: string; value: number }[];
  layout: ChartLayout;
  width: number;
  chosen: number;
}

const LABEL_WIDTH = 64;
const LINE = 16;
/** Dots that are closer than this would hide the line. */
const DOT_ROOM = 8;
const lettering = { fill: colors.secondary, fontFamily: fonts.regular, fontSize: typography.caption.fontSize };

export function Plot({
  points,
  layout: { ticks, left, right, top, bottom, x, y },
  width,
  chosen,
}: Props): ReactElement {
  const accent = useAccent();
  const line = points.map(({ value }, index) => `${x(index)},${y(value)}`).join(' ');
  const hasDots = (right - left) / points.length >= DOT_ROOM;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={tick === 0 ? colors.outline : colors.border} />
          <SvgText {...lettering} x={left - spacing.md} y={y(tick) + spacing.xs} textAnchor="end">
            {formatNumber(tick)}
          </SvgText>
        </G>
      ))}
      {labelledIndexes(points.length, Math.floor((right - left) / LABEL_WIDTH) + 1).map((index, place, labelled) => (
        <G key={index}>
          <SvgText {...lettering} x={x(index)} y={bottom + LINE + spacing.xs} textAnchor="middle">
            {points[index]?.tick}
          </SvgText>
          {points[index]?.year !== points[labelled[place - 1] ?? -1]?.year && (
            <SvgText {...lettering} x={x(index)} y={bottom + 2 * LINE + spacing.xs} textAnchor="middle">
              {points[index]?.year}
            </SvgText>
          )}
        </G>
      ))}
      <Polygon points={`${x(0)},${y(0)} ${line} ${x(points.length - 1)},${y(0)}`} fill={tint(accent)} />
      <Line x1={x(chosen)} x2={x(chosen)} y1={top} y2={bottom} stroke={accent} strokeDasharray="3 3" />
      <Polyline points={line} fill="none" stroke={accent} strokeWidth={2} strokeLinejoin="round" />
      {points.map(({ value }, index) =>
        hasDots || index === chosen ? (
          <Circle
            key={index}
            cx={x(index)}
            cy={y(value)}
            r={index === chosen ? 6 : 3}
            fill={index === chosen ? accent : colors.card}
            stroke={index === chosen ? colors.card : accent}
            strokeWidth={2}
          />
        ) : null,
      )}
    </Svg>
  );
}
