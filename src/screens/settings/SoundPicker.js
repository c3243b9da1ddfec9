import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListRow, RadioMark, Row, RowGroup} from '../../components';
import {ALERT_SOUNDS} from '../../domain/alerts';
import {useBusinessStore, useRootStore, useServices} from '../../hooks/stores';
import {useAction} from '../../hooks/useAction';
import {createThemedStyles, MIN_TOUCH_SIZE} from '../../theme';

export const SoundPicker = observer(function SoundPicker() {
  const {t} = useTranslation();
  const {session} = useRootStore();
  const {alerts} = useBusinessStore();
  const [requestedSound, setRequestedSound] = useState(null);
  const saving = useAction(notificationSound => {
    setRequestedSound(notificationSound);
    return session.updateMemberSettings({notificationSound});
  });
  const selectedSound = saving.isRunning ? requestedSound : alerts.sound;

  return (
    <RowGroup role="radiogroup" aria-label={t('settings.notifications.sound')}>
      {ALERT_SOUNDS.map(sound => (
        <SoundRow
          key={sound}
          sound={sound}
          isSelected={sound === selectedSound}
          onSelect={() => saving.run(sound)}
        />
      ))}
    </RowGroup>
  );
});

function SoundRow({sound, isSelected, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {push} = useServices();
  const playback = useAction(() => push.playSound(sound));
  const name = t(`settings.sounds.${sound}.name`);

  function selectSound() {
    playback.run();
    onSelect();
  }

  return (
    <Row gap={0} style={isSelected && styles.selected}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        left={<RadioMark isSelected={isSelected} />}
        title={name}
        subtitle={t(`settings.sounds.${sound}.description`)}
        right={false}
        onPress={selectSound}
        style={styles.choice}
      />
      <IconButton
        variant={playback.isRunning ? 'primary' : 'tonal'}
        icon={playback.isRunning ? 'volume-high' : 'play'}
        label={t('settings.notifications.play', {name})}
        onPress={playback.run}
        style={styles.playButton}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  selected: {backgroundColor: colors.selectedBackground},
  choice: {flex: 1},
  playButton: {marginRight: 10, borderRadius: MIN_TOUCH_SIZE / 2},
}));
