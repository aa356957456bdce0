import { memo, type ReactNode } from 'react';
import Svg, { Ellipse, Path, Polygon, Rect } from 'react-native-svg';
import styled from 'styled-components/native';

import { createRange } from '../../domain/arrays';
import type { VariationId } from '../../domain/variation';

const WIDTH = 30;
const HEIGHT = 21;
const WHITE = '#FFFFFF';

/** Draws equal horizontal stripes from the top. A repeated color makes a taller stripe. */
function Stripes({ colors }: { colors: readonly string[] }) {
  // Each stripe extends to the bottom edge, so that no seam shows between two of them.
  return colors.map((color, index) => (
    <Rect
      key={index}
      y={(HEIGHT * index) / colors.length}
      width={WIDTH}
      height={HEIGHT}
      fill={color}
    />
  ));
}

function Star({ x, y, radius }: { x: number; y: number; radius: number }) {
  const vertices = createRange(10).map((index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.382;
    const angle = (index * Math.PI) / 5;
    return `${x + distance * Math.sin(angle)},${y - distance * Math.cos(angle)}`;
  });
  return <Polygon points={vertices.join(' ')} fill={WHITE} />;
}

const FLAG_SHAPES: Record<VariationId, ReactNode> = {
  ec: (
    <>
      <Stripes colors={['#FFD100', '#FFD100', '#034EA2', '#ED1C24']} />
      <Path
        d="M10.2 5.4Q13 4.6 15 6Q17 4.6 19.8 5.4Q17.6 7.6 15 7.6Q12.4 7.6 10.2 5.4Z"
        fill="#3B2A1A"
      />
      <Ellipse
        cx={15}
        cy={11}
        rx={2.7}
        ry={3.4}
        fill="#8ED1F2"
        stroke="#B8860B"
        strokeWidth={0.8}
      />
      <Path d="M12.8 12L14.6 9.6L17.2 12Q16.6 14 15 14Q13.4 14 12.8 12Z" fill="#2F7D3B" />
    </>
  ),
  ve: (
    <>
      <Stripes colors={['#FFCC00', '#00247D', '#CF142B']} />
      {createRange(8).map((index) => {
        const angle = ((index - 3.5) * 20 * Math.PI) / 180;
        return (
          <Star
            key={index}
            x={15 + 6.4 * Math.sin(angle)}
            y={14.8 - 6.2 * Math.cos(angle)}
            radius={1.05}
          />
        );
      })}
    </>
  ),
  bo: <Stripes colors={['#D52B1E', '#F9E300', '#007934']} />,
  pe: (
    <>
      <Stripes colors={['#D91023']} />
      <Rect x={WIDTH / 3} width={WIDTH / 3} height={HEIGHT} fill={WHITE} />
    </>
  ),
  co: <Stripes colors={['#FCD116', '#FCD116', '#003893', '#CE1126']} />,
  cl: (
    <>
      <Stripes colors={[WHITE, '#D52B1E']} />
      <Rect width={HEIGHT / 2} height={HEIGHT / 2} fill="#0039A6" />
      <Star x={HEIGHT / 4} y={HEIGHT / 4 + 0.2} radius={3} />
    </>
  ),
};

export const Flag = memo(function Flag({ variationId }: { variationId: VariationId }) {
  return (
    <Frame aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {FLAG_SHAPES[variationId]}
        <Rect width={WIDTH} height={HEIGHT} rx={4} fill="none" stroke="#00000026" />
      </Svg>
    </Frame>
  );
});

const Frame = styled.View`
  overflow: hidden;
  border-radius: 4px;
`;
