import { LineChart } from 'react-native-chart-kit/v2';
import { palette, sizes, textStyles, typefaces } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { formatDay } from '../../utils/formatDay';

const THEME = {
  background: palette.white,
  plotBackground: palette.white,
  grid: palette.track,
  axis: palette.outline,
  text: palette.ink,
  mutedText: palette.muted,
  typography: { fontFamily: typefaces.body, axisLabelSize: textStyles.tab.fontSize },
};

/** The only importer of the chart library, which loads with it. A null value is drawn as a gap. */
const TrendChart = ({ days, lines, width, label, fromZero, joinsGaps }) => {
  const t = useWords();
  const numbers = new Intl.NumberFormat(t.language, { maximumFractionDigits: 1 });
  const values = lines.flatMap((line) => line.values).filter((value) => value !== null);
  const domain = fromZero
    ? { min: 0 }
    : { min: Math.floor(Math.min(...values) - 1), max: Math.ceil(Math.max(...values) + 1) };
  return (
    <LineChart
      testID="trend-chart"
      accessibilityLabel={label}
      width={width}
      height={sizes.chart}
      theme={THEME}
      data={days.map((day, at) => ({
        day: formatDay(day, t.language),
        ...Object.fromEntries(lines.map((line) => [line.name, line.values[at]])),
      }))}
      xKey="day"
      series={lines.map(({ name, colour, isDashed }) => ({
        yKey: name,
        color: colour,
        strokeWidth: isDashed ? sizes.border : sizes.curve,
        strokeDasharray: isDashed ? [sizes.edge, sizes.edge] : undefined,
        // A value between two gaps has no line, only its dot.
        dot: { radius: isDashed ? sizes.border : sizes.curve, fill: colour, strokeWidth: 0 },
      }))}
      connectNulls={joinsGaps}
      decimation={false}
      legend={false}
      labelStrategy="skip"
      showHorizontalGridLines
      yDomain={{ ...domain, nice: true }}
      formatYLabel={numbers.format}
    />
  );
};

export default TrendChart;
