import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDebouncedCallback } from 'use-debounce';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import {
  type AssessLinkParams,
  parseAssessLink,
} from '../../utils/profileCode';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '../../utils/theme';

/** How long a code that was just handled is ignored while it stays in view. */
const RESCAN_DELAY_MS = 3_000;
const NOTICE_DURATION_MS = 4_000;

const CORNER_MARKS_PATH =
  'M3 24V13a10 10 0 0 1 10-10h11M76 3h11a10 10 0 0 1 10 10v11M97 76v11a10 10 0 0 1-10 10H76M24 97H13a10 10 0 0 1-10-10V76';

export interface ViewfinderProps {
  isCameraOn: boolean;
  hasTorch: boolean;
  /** The candidate who was just saved and may still hold their code up. */
  previousProfileCode?: string;
  onScan: (link: AssessLinkParams) => void;
  onError: () => void;
}

export function Viewfinder({
  isCameraOn,
  hasTorch,
  previousProfileCode,
  onScan,
  onError,
}: ViewfinderProps): ReactElement {
  const { QrCameraView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isOtherCodeInView, setIsOtherCodeInView] = useState(false);
  const lastScanRef = useRef({
    profileCode: previousProfileCode,
    timeMs: Date.now(),
  });
  const hideNoticeLater = useDebouncedCallback(
    () => setIsOtherCodeInView(false),
    NOTICE_DURATION_MS,
  );

  function handleScan(text: string): void {
    const link = parseAssessLink(text);
    if (!link?.profileCode) {
      setIsOtherCodeInView(true);
      hideNoticeLater();
      return;
    }
    const { profileCode, timeMs } = lastScanRef.current;
    if (
      link.profileCode !== profileCode ||
      Date.now() - timeMs >= RESCAN_DELAY_MS
    ) {
      lastScanRef.current = {
        profileCode: link.profileCode,
        timeMs: Date.now(),
      };
      onScan(link);
    }
  }

  return (
    <View style={styles.viewfinder}>
      {isCameraOn && (
        <QrCameraView
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={onError}
        />
      )}
      <View aria-hidden style={styles.target}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={colors.inverseAccent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {hasTorch && (
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label="Flashlight"
            variant={isTorchOn ? 'filled' : 'raised'}
            isChecked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      )}
      <View style={styles.footer}>
        {isOtherCodeInView ? (
          <Notice
            title="That is not a profile code"
            message="Ask for the code on their Me tab in Fair Planner."
          />
        ) : (
          <AppText
            variant="label"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.hint}
          >
            Point at the candidate’s QR code
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 340,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.inverseSurface,
  },
  target: { width: 210, height: 210, marginBottom: spacing.xl },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseTint,
  },
});
