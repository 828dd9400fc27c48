import { groupBy } from 'es-toolkit/array';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatNumber } from '../../utils/formatNumber';
import { radii } from '../../utils/theme';
import type { Pin } from './boothPins';
import {
  type Camera,
  getPlanSize,
  projectPosition,
  type Viewport,
} from './camera';
import {
  ANCHOR_SIZE,
  getPinAccessibilityProps,
  PIN_COLORS,
} from './pinAppearance';
import { isInOverscan, OVERSCAN_FACTOR, type PinLayout } from './pinLayout';

/** Above this count, the dots are one drawing instead of a view each. */
const MAX_DOT_VIEW_COUNT = 320;

interface PinDotsProps {
  layout: PinLayout;
  camera: Camera;
  viewport: Viewport;
  onSelect: (pinId: string) => void;
}

function DotDrawing({
  pins,
  layout: { dotBox },
  camera,
  viewport,
}: Omit<PinDotsProps, 'onSelect'> & { pins: Pin[] }): ReactElement {
  const planSize = getPlanSize(camera.zoom, viewport);
  const width = viewport.width * OVERSCAN_FACTOR;
  const height = viewport.height * OVERSCAN_FACTOR;
  const left = camera.x * planSize.width - width / 2;
  const top = camera.y * planSize.height - height / 2;

  /** A line of almost no length with round caps is a dot. */
  function drawDot({ position }: Pin): string {
    const x = position.x * planSize.width - left;
    const y = position.y * planSize.height - top + dotBox.y;
    return `M${x.toFixed(1)} ${y.toFixed(1)}h.01`;
  }

  const pinsByColor = groupBy(pins, pin => PIN_COLORS[pin.variant]);
  return (
    <View
      accessible
      role="img"
      aria-label={`Booth pins: ${formatNumber(pins.length)}. Zoom in or show the booth list to reach each one.`}
      style={[styles.drawing, { left, top }]}
    >
      <Svg width={width} height={height}>
        {Object.entries(pinsByColor).map(([color, coloredPins]) => (
          <Path
            key={color}
            d={coloredPins.map(drawDot).join('')}
            stroke={color}
            strokeWidth={dotBox.width}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

/** The pins that have no marker. They are not animated, and scale with the plan during a pinch. */
export const PinDots = memo(function PinDotsContent({
  layout,
  camera,
  viewport,
  onSelect,
}: PinDotsProps): ReactElement {
  const { dots, dotBox } = layout;
  const planSize = getPlanSize(camera.zoom, viewport);
  const pins =
    dots.length > MAX_DOT_VIEW_COUNT
      ? dots.filter(({ position }) =>
          isInOverscan(projectPosition(position, camera, viewport), viewport),
        )
      : dots;
  const reach = dotBox.height / 2 - dotBox.y;

  function renderDot(pin: Pin): ReactElement {
    const anchorBox = {
      left: pin.position.x * planSize.width - ANCHOR_SIZE / 2,
      top: pin.position.y * planSize.height - reach,
      height: reach * 2,
    };
    const dotStyle = {
      width: dotBox.width,
      height: dotBox.height,
      backgroundColor: PIN_COLORS[pin.variant],
    };
    return (
      <View
        key={pin.id}
        {...getPinAccessibilityProps(pin, onSelect)}
        style={[styles.anchor, anchorBox]}
      >
        <View style={[styles.dot, dotStyle]} />
      </View>
    );
  }

  // The layer is laid out at the zoomed size, so that rounding to pixels is not magnified.
  const transform = [{ scale: 1 / camera.zoom }];
  return (
    <View style={[styles.layer, planSize, { transform }]}>
      {pins.length > MAX_DOT_VIEW_COUNT ? (
        <DotDrawing
          pins={pins}
          layout={layout}
          camera={camera}
          viewport={viewport}
        />
      ) : (
        pins.map(renderDot)
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'top left' },
  drawing: { position: 'absolute' },
  anchor: { position: 'absolute', width: ANCHOR_SIZE, alignItems: 'center' },
  dot: { borderRadius: radii.pill },
});
