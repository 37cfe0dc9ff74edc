import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';

const MIN_BAR_HEIGHT = 2;

/** Returns each value's bar height in dp. The largest fills `chartHeight`, and zero keeps a visible base. */
export function getBarHeights(values: readonly number[], chartHeight: number): number[] {
  const maxValue = Math.max(1, ...values);
  return values.map((value) => Math.max(MIN_BAR_HEIGHT, (value / maxValue) * chartHeight));
}

interface BarCanvasProps {
  values: readonly number[];
  height: number;
  highlightedIndex: number | null;
  color: string;
  highlightColor: string;
  cornerRadius: number;
}

/** Draws one bar in the centre of each of `values.length` equal columns. The caller adds labels and touch targets. */
export function BarCanvas({
  values,
  height,
  highlightedIndex,
  color,
  highlightColor,
  cornerRadius,
}: BarCanvasProps): ReactElement {
  const data = getBarHeights(values, height).map((barHeight, index) => ({ index, barHeight }));
  const barProps = {
    barCount: values.length,
    innerPadding: 0.2,
    roundedCorners: {
      topLeft: cornerRadius,
      topRight: cornerRadius,
      bottomLeft: cornerRadius,
      bottomRight: cornerRadius,
    },
  };

  return (
    <View aria-hidden style={{ height, pointerEvents: 'none' }}>
      <CartesianChart
        data={data}
        xKey="index"
        yKeys={['barHeight']}
        domain={{ x: [-0.5, values.length - 0.5], y: [0, height] }}
        xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
        yAxis={[{ lineWidth: 0, tickCount: 0, labelOffset: 0 }]}
      >
        {({ points, chartBounds }) => (
          <>
            <Bar
              {...barProps}
              chartBounds={chartBounds}
              points={points.barHeight.filter((_, index) => index !== highlightedIndex)}
              color={color}
            />
            <Bar
              {...barProps}
              chartBounds={chartBounds}
              points={points.barHeight.filter((_, index) => index === highlightedIndex)}
              color={highlightColor}
            />
          </>
        )}
      </CartesianChart>
    </View>
  );
}
