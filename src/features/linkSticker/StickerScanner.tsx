import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Button, FixedArea, IconButton, ScreenFrame, Text } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import { useIsInForeground } from '@/store';
import { darkColors, DarkThemeScope, fixedColors, radii, spacing } from '@/theme';

import { CornerFrame } from './CornerFrame';
import { RefusalBanner } from './RefusalBanner';
import { useScanHandler } from './useScanHandler';

const FRAME_COLORS = {
  idle: fixedColors.white,
  checking: darkColors.primary,
  foreign: darkColors.error,
  refused: darkColors.error,
};

interface StickerScannerProps {
  hasTorch: boolean;
  onType: () => void;
  onCameraError: () => void;
}

export function StickerScanner({
  hasTorch,
  onType,
  onCameraError,
}: StickerScannerProps): ReactElement {
  const { t } = useTranslation();
  const { QrReader } = useServices().camera;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { outcome, handleCode } = useScanHandler();
  const isChecking = outcome?.type === 'checking';

  useEffect(() => {
    if (isChecking) AccessibilityInfo.announceForAccessibility(t('linkSticker.scan.checking'));
  }, [isChecking, t]);

  const torchButton = (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
      color={isTorchOn ? 'primary' : undefined}
      label={t('linkSticker.scan.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <DarkThemeScope>
      {isFocused && <StatusBar style="light" />}
      <ScreenFrame
        title={t('linkSticker.title')}
        actions={hasTorch && torchButton}
        footer={
          <>
            <Text color="textSecondary" align="center">
              {t(isChecking ? 'linkSticker.scan.checking' : 'linkSticker.scan.hint')}
            </Text>
            <Button
              variant="secondary"
              icon="keyboard-outline"
              label={t('linkSticker.typeCode')}
              onPress={onType}
            />
          </>
        }
      >
        <View style={styles.viewfinder}>
          <QrReader
            isActive={isFocused && isInForeground}
            isTorchOn={isTorchOn}
            onCode={handleCode}
            onError={onCameraError}
          />
          <CornerFrame color={FRAME_COLORS[outcome?.type ?? 'idle']} />
          {isChecking && (
            <ActivityIndicator size="large" color={fixedColors.white} style={styles.spinner} />
          )}
          <View style={styles.message}>
            <FixedArea>
              {outcome?.type === 'foreign' && (
                <Banner tone="error" message={t('linkSticker.scan.foreign')} />
              )}
              {outcome?.type === 'refused' && (
                <RefusalBanner error={outcome.error} onRetry={outcome.retry} />
              )}
            </FixedArea>
          </View>
        </View>
      </ScreenFrame>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.black,
  },
  spinner: { position: 'absolute' },
  message: { position: 'absolute', right: spacing.md, bottom: spacing.md, left: spacing.md },
});
