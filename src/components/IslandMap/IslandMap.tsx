import type { ReactNode } from 'react';
import Svg, { G, Polygon } from 'react-native-svg';

import type { Dialect } from '../../dialect/dialects';
import { ISLANDS } from '../../dialect/islands';
import { colors, dialectHues } from '../../theme';
import { ISLAND_OUTLINES, MAP_SIZE } from './outlines';

const GLOW_WIDTHS = [34, 26, 18, 10];

interface IslandMapProps {
  highlightedDialects: readonly Dialect[];
  /** SVG elements drawn under the islands, in the coordinates of `MAP_SIZE`. */
  children?: ReactNode;
}

/** The ten islands of Cabo Verde, scaled to fit the parent view. */
export function IslandMap({ highlightedDialects, children }: IslandMapProps) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`}>
      {children}
      {ISLANDS.map(({ name, dialect }) => {
        const isHighlighted = highlightedDialects.includes(dialect);
        const color = isHighlighted ? dialectHues[dialect].base : colors.inactive;
        const points = ISLAND_OUTLINES[name];
        return (
          <G key={name} fill={color} stroke={color} strokeLinejoin="round">
            {isHighlighted &&
              GLOW_WIDTHS.map((width) => (
                <Polygon key={width} points={points} strokeWidth={width} strokeOpacity={0.06} />
              ))}
            <Polygon points={points} strokeWidth={2} />
          </G>
        );
      })}
    </Svg>
  );
}
