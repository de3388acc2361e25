import { useIsFocused } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Measurement } from '@/domain/orientation/measurementSession';
import { isAligned } from '@/domain/orientation/session/alignment';
import { isNorthResolved } from '@/domain/orientation/session/northAcquisition';
import { useServices } from '@/hooks/useServices';

import { useGuidance } from './useGuidance';
import { useReadingHint } from './useReadingHint';

/** Long enough for a screen reader to finish the previous announcement. */
const ANNOUNCEMENT_INTERVAL_MS = 4000;

function useRisingEdge(condition: boolean, callback: () => void): void {
  const isFocused = useIsFocused();
  const handleRisingEdge = useEffectEvent(() => {
    if (isFocused) callback();
  });
  useEffect(() => {
    if (condition) handleRisingEdge();
  }, [condition]);
}

function useThrottledAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  const announcedMessage = useRef<string | null>(null);
  const announceChange = useEffectEvent(() => {
    if (message !== null && message !== announcedMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    announcedMessage.current = message;
  });
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => announceChange(), ANNOUNCEMENT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused]);
}

/** Haptics and speech, for a user who cannot look at the screen. */
export function useFeedback(measurement: Measurement): void {
  const { haptics } = useServices();
  const { alignment, holdStatus, north, reading } = measurement;
  const azimuthGuidance = useGuidance('azimuth', alignment.azimuth);
  const tiltGuidance = useGuidance('tilt', alignment.tilt);
  const message = compact([
    azimuthGuidance?.text,
    tiltGuidance?.text,
    useReadingHint(measurement),
  ]).join('\n');

  useThrottledAnnouncement(reading && isNorthResolved(north) ? message : null);
  useRisingEdge(isAligned(alignment), haptics.playSuccess);
  useRisingEdge(north.status === 'valid', haptics.playSelection);
  useRisingEdge(holdStatus === 'held', haptics.playSelection);
}
