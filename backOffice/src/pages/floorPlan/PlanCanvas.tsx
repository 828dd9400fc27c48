import { ActionIcon, Button, Loader } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { type JSX, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type ReactZoomPanPinchRef,
  TransformComponent,
  TransformWrapper,
} from 'react-zoom-pan-pinch';

import { getMediaUrl } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Icon, type IconName } from '../../components/Icon';
import { drawPins, type PlanBox, projectPosition } from './drawPins';
import classes from './FloorPlan.module.css';
import type { Plan, Position } from './pins';
import type { Draft } from './useDraft';
import type { Pinning } from './usePinning';
import { usePlanInput } from './usePlanInput';

const MAX_SCALE = 20;
const ZOOM_STEP = 0.7;
const REVEAL_MARGIN = 32;

interface PlanCanvasProps {
  plan: Plan;
  draft: Draft;
  pinning: Pinning;
}

/** The zoomable plan. Its pins are drawn on one canvas, which stays fast with thousands. */
export function PlanCanvas({
  plan,
  draft,
  pinning,
}: PlanCanvasProps): JSX.Element {
  const { ref: frameRef, width, height } = useElementSize<HTMLDivElement>();
  const zoomRef = useRef<ReactZoomPanPinchRef>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [imageStatus, setImageStatus] = useState<
    'loading' | 'loaded' | 'failed'
  >('loading');

  function getPlanBox(): PlanBox {
    return imageRef.current?.getBoundingClientRect() ?? new DOMRect();
  }

  function revealPosition(position: Position): void {
    const frame = canvasRef.current?.getBoundingClientRect();
    const { x, y } = projectPosition(position, getPlanBox());
    if (
      frame &&
      (Math.min(x - frame.left, frame.right - x) < REVEAL_MARGIN ||
        Math.min(y - frame.top, frame.bottom - y) < REVEAL_MARGIN)
    ) {
      void zoomRef.current?.panBy(
        frame.left + frame.width / 2 - x,
        frame.top + frame.height / 2 - y,
        0,
      );
    }
  }

  const { isDraggingPin, preview, cursor, handlers } = usePlanInput({
    draft,
    pinning,
    getPlanBox,
    onCursorMove: revealPosition,
  });

  function redraw(): void {
    const context = canvasRef.current?.getContext('2d');
    if (!context) {
      return;
    }
    const frame = context.canvas.getBoundingClientRect();
    const box = getPlanBox();
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    drawPins(
      context,
      { ...draft, selectedLabel: pinning.label, preview, cursor },
      new DOMRect(box.x - frame.x, box.y - frame.y, box.width, box.height),
    );
  }
  useEffect(redraw);

  const revealSelectedPin = useEffectEvent(() => {
    const position = draft.pins.get(pinning.label ?? '')?.position;
    if (position) {
      revealPosition(position);
    }
  });
  useEffect(() => revealSelectedPin(), [pinning.label]);

  function renderZoomButton(
    label: string,
    icon: IconName,
    onClick: () => void,
  ): JSX.Element {
    return (
      <ActionIcon aria-label={label} variant="default" onClick={onClick}>
        <Icon name={icon} size={20} />
      </ActionIcon>
    );
  }

  const fitScale = Math.min(width / plan.widthPx, height / plan.heightPx);
  return (
    <div ref={frameRef} className={classes.canvasFrame}>
      {imageStatus === 'failed' ? (
        <EmptyState
          icon="image-outline"
          tone="danger"
          title="The plan didn't load"
          message="Check your connection. Your pins are unchanged."
          action={
            <Button variant="default" onClick={() => setImageStatus('loading')}>
              Try again
            </Button>
          }
        />
      ) : (
        <>
          <div
            role="application"
            aria-label="Plan. Arrow keys move the crosshair, faster with Shift, and Enter sets a pin."
            tabIndex={0}
            className={classes.surface}
            data-is-pinning={Boolean(pinning.targetLabel)}
            {...handlers}
          >
            <TransformWrapper
              ref={zoomRef}
              maxScale={MAX_SCALE}
              doubleClick={{ disabled: true }}
              panning={{ disabled: isDraggingPin, velocityDisabled: true }}
              disablePadding
              onTransform={redraw}
            >
              <TransformComponent
                wrapperClass={classes.viewport}
                contentClass={classes.content}
              >
                <img
                  ref={imageRef}
                  src={getMediaUrl(plan.imageUrl)}
                  alt="Floor plan"
                  style={{
                    width: plan.widthPx * fitScale,
                    height: plan.heightPx * fitScale,
                  }}
                  onLoad={() => setImageStatus('loaded')}
                  onError={() => setImageStatus('failed')}
                />
              </TransformComponent>
            </TransformWrapper>
            <canvas
              ref={canvasRef}
              className={classes.pins}
              width={width * devicePixelRatio}
              height={height * devicePixelRatio}
            />
          </div>
          {imageStatus === 'loading' && (
            <Loader
              role="status"
              aria-label="Loading the plan"
              className={classes.loader}
            />
          )}
          <div className={classes.zoomButtons}>
            {renderZoomButton('Zoom in', 'add', () =>
              zoomRef.current?.zoomIn(ZOOM_STEP, 0),
            )}
            {renderZoomButton('Zoom out', 'remove', () =>
              zoomRef.current?.zoomOut(ZOOM_STEP, 0),
            )}
            {renderZoomButton('Show whole plan', 'scan-outline', () =>
              zoomRef.current?.resetTransform(0),
            )}
          </div>
        </>
      )}
    </div>
  );
}
