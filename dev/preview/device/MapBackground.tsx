import {useId} from 'react';

import {type Camera, type Size, toScreenPoint} from './mapProjection';

const TILE_SIZE = 900;

// Every line leaves the tile where it enters the opposite edge, so the pattern has no seam.
const LANES =
  'M60 0 75 330 60 900M250 0 235 420 250 900M330 0v250l20 200M560 0l15 400-15 500M640 560v340M640 0v150' +
  'M830 0 815 480 830 900M0 70 420 55 900 70M0 270l350-12 550 12M0 350l240 6M570 350h330M0 700l500 16 400-16' +
  'M0 850 380 835 900 850M150 600v245M350 610l-10 228M720 700v145';
const ROADS =
  'M150 0q25 220 10 450T150 900M450 0q-20 250-5 450T450 900M730 0q-14 200 0 450t0 450' +
  'M0 170q220-24 450-10t450 10M0 620q260 26 450 10t450-10M0 780l450-12 450 12';
const RIVER = 'M-150 490Q-75 490 0 475C150 445 260 450 400 490S750 505 900 475q75-15 150-15';

/** An invented street plan that repeats. It pans and zooms, but depicts no real place. */
export function MapBackground({camera, size}: {camera: Camera; size: Size}) {
  const patternId = useId();
  const scale = camera.worldSize / 2 ** Math.round(Math.log2(camera.worldSize));
  const origin = toScreenPoint({x: 0, y: 0}, camera, size);
  const period = TILE_SIZE * scale;

  return (
    <svg className="preview-map-background" aria-hidden>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x % period} ${origin.y % period}) scale(${scale})`}>
        <g fill="var(--map-park)">
          <rect x={582} y={180} width={128} height={78} rx={14} />
          <rect x={260} y={645} width={72} height={56} rx={12} />
          <rect x={82} y={280} width={66} height={62} rx={12} />
          <rect x={460} y={282} width={100} height={130} rx={16} />
          <rect x={745} y={790} width={72} height={48} rx={12} />
          <rect x={258} y={70} width={64} height={78} rx={12} />
        </g>
        <g fill="none" stroke="var(--map-road)">
          <path d={LANES} strokeWidth={4} />
          <path d={RIVER} stroke="var(--map-water)" strokeWidth={48} />
          <path d={ROADS} strokeWidth={9} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
