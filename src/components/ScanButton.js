import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../hooks/stores';
import {useAction} from '../hooks/useAction';
import {createThemedStyles, radii} from '../theme';
import {Button, IconButton} from './Button';
import {OpenSettingsButton} from './OpenSettingsButton';
import {Sheet} from './Sheet';
import {EmptyState} from './States';

/** Opens the camera and calls `onScan` with the first code read. `hasLabel` gives a full button. */
export function ScanButton({onScan, hasLabel, style}) {
  const {t} = useTranslation();
  const {scanner} = useServices();
  // Null while the sheet is closed.
  const [hasPermission, setHasPermission] = useState(null);
  const sheetRef = useRef(null);
  const opening = useAction(async () =>
    setHasPermission(await scanner.requestPermission()),
  );
  const close = () => setHasPermission(null);

  async function handleScan(code) {
    await sheetRef.current.dismiss();
    close();
    onScan(code);
  }

  return (
    <>
      {hasLabel ? (
        <Button
          variant="tonal"
          icon="barcode-scan"
          label={t('common.scanner.scan')}
          onPress={opening.run}
          style={style}
        />
      ) : (
        <IconButton
          icon="barcode-scan"
          label={t('common.scanner.title')}
          color="link"
          onPress={opening.run}
          style={style}
        />
      )}
      {hasPermission !== null && (
        <Sheet
          ref={sheetRef}
          title={t('common.scanner.title')}
          subtitle={hasPermission && t('common.scanner.hint')}
          onClose={close}>
          {hasPermission ? (
            <Viewfinder onScan={handleScan} />
          ) : (
            <CameraDenied />
          )}
        </Sheet>
      )}
    </>
  );
}

function Viewfinder({onScan}) {
  const styles = useStyles();
  const {scanner, haptics} = useServices();
  // The camera reports the same code on every frame.
  const hasScannedRef = useRef(false);

  function handleScan(code) {
    if (!hasScannedRef.current) {
      hasScannedRef.current = true;
      haptics.trigger('impactLight');
      onScan(code.trim());
    }
  }

  return (
    <View style={styles.viewfinder}>
      <scanner.ScannerView
        onScan={handleScan}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.frame} />
    </View>
  );
}

function CameraDenied() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="amber"
      title={t('common.scanner.deniedTitle')}
      message={t('common.scanner.deniedMessage')}>
      <OpenSettingsButton />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 300,
    borderRadius: radii.card,
    backgroundColor: colors.viewerBackground,
    overflow: 'hidden',
  },
  frame: {
    width: '76%',
    height: 150,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.onButton,
    pointerEvents: 'none',
  },
}));
