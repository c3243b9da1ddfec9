import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {ConfirmContext} from '../hooks/useConfirm';
import {createThemedStyles, GUTTER, radii} from '../theme';
import {Button} from './Button';
import {DismissibleModal} from './DismissibleModal';
import {FadeInView} from './Motion';
import {Column} from './Stack';
import {Text} from './Text';
import {IconTile} from './Tiles';

/** Shows the dialogs that `useConfirm` asks for. */
export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    options => new Promise(resolve => setRequest({options, resolve})),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog {...request.options} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'alert-outline',
  artwork,
  isDestructive = true,
  onAnswer,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const modalRef = useRef(null);

  // The caller may present another modal as soon as it has the answer.
  async function submitAnswer(isConfirmed) {
    await modalRef.current.dismiss();
    onAnswer(isConfirmed);
  }

  return (
    <DismissibleModal
      ref={modalRef}
      aria-label={title}
      onRequestClose={() => submitAnswer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.frame}>
        <FadeInView style={styles.dialog}>
          <Column gap={8} align="center" style={styles.texts}>
            {artwork ?? (
              <IconTile
                icon={icon}
                tone={isDestructive ? 'red' : 'blue'}
                size={60}
                isRound
              />
            )}
            <Text
              role="heading"
              variant="title2"
              align="center"
              style={styles.title}>
              {title}
            </Text>
            <Text color="textMuted" align="center">
              {message}
            </Text>
          </Column>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => submitAnswer(true)}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => submitAnswer(false)}
          />
        </FadeInView>
      </ScrollView>
    </DismissibleModal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {backgroundColor: colors.scrim},
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
  },
  dialog: {
    gap: 8,
    width: '100%',
    maxWidth: 326,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  texts: {paddingTop: 4, paddingBottom: 12},
  title: {alignSelf: 'stretch', marginTop: 8},
}));
