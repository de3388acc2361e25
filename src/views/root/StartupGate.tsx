import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { useEffect } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectStorageStatus } from '@/slices/runtime';
import { FONT_ASSETS } from '@/theme/fonts';
import { RecoveryScreen } from '@/views/recovery/RecoveryScreen';
import { startApp } from '@/workflows/startApp';

/** Keeps the splash screen up until the fonts and the storage have loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const storageStatus = useAppSelector(selectStorageStatus);
  const isInForeground = useIsInForeground();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading =
    storageStatus === 'opening' || (!areFontsLoaded && fontError === null);

  // Repeats on return to the foreground, where a locked keychain is readable.
  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch, isInForeground]);

  useEffect(() => {
    if (!isLoading) device.hideSplashScreen();
  }, [device, isLoading]);

  if (isLoading) return null;
  return storageStatus === 'ready' ? (
    children
  ) : (
    <RecoveryScreen status={storageStatus} />
  );
}
