import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import {CATEGORY_ICONS} from '@/components/places/categoryIcons';
import {CLUSTER_SIZES} from '@/device/pinImageNames';
import {lightColors} from '@/theme/tokens';

import type {ImageDefinition} from './renderImages';

type GlyphName = keyof typeof glyphMap;

// An image is also its marker's touch target.
const PIN_SIZE = 48;
const SELECTED_PIN_SIZE = 60;
const SCALES = [1, 2, 3];

function drawShape(size: number, style: string, content: string): string {
  return `<div style="display:grid;place-items:center;box-sizing:border-box;width:${size}px;height:${size}px;
    border:2.5px solid #fff;border-radius:50%;box-shadow:0 1px 4px #0006;color:#fff;${style}">${content}</div>`;
}

function drawGlyph(name: GlyphName, size: number): string {
  return `<span style="font:${size}px/1 MaterialDesignIcons">&#${glyphMap[name]};</span>`;
}

function definePin(name: string, size: number, html: string): ImageDefinition[] {
  return SCALES.map(scale => ({
    path: `src/device/native/pins/${name}${scale === 1 ? '' : `@${scale}x`}.png`,
    size,
    scale,
    html,
  }));
}

function definePlacePins(name: string, glyph: GlyphName, style: string): ImageDefinition[] {
  const selectedStyle = `${style};outline:2px solid ${lightColors.heading}`;
  return [
    ...definePin(name, PIN_SIZE, drawShape(36, style, drawGlyph(glyph, 19))),
    ...definePin(
      `${name}_selected`,
      SELECTED_PIN_SIZE,
      drawShape(48, selectedStyle, drawGlyph(glyph, 26)),
    ),
  ];
}

function defineClusterPin(size: number): ImageDefinition[] {
  const style = `background:#fff;color:${lightColors.heading};border-color:${lightColors.body};
    font:14px/1 PretendardStd-Bold`;
  const label = size < 10 ? `${size}` : `${size}+`;
  return definePin(`cluster_${size}`, PIN_SIZE, drawShape(41, style, label));
}

/** Certified pins are square and the rest round, so that they differ without colour. */
export const pinImages: ImageDefinition[] = [
  ...definePlacePins(
    'certified',
    'check-decagram',
    `background:${lightColors.primary};border-radius:24%`,
  ),
  ...Object.entries(CATEGORY_ICONS).flatMap(([category, glyph]) =>
    definePlacePins(category, glyph, `background:${lightColors.body}`),
  ),
  ...CLUSTER_SIZES.flatMap(defineClusterPin),
];
