import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/stores';
import {useAction} from '../hooks/useAction';
import {ActionList} from './ActionList';
import {Button} from './Button';
import {ErrorNotice} from './Notice';
import {Sheet} from './Sheet';
import {EmptyState} from './States';

/** Picks a photo, and closes once `onPick(file)` has resolved. If it rejects, the sheet shows why. */
export function AddPhotoSheet({onPick, onClose}) {
  const {t} = useTranslation();
  const {photos, links} = useServices();
  const [deniedSource, setDeniedSource] = useState(null);
  const settings = useAction(() => links.openSettings(), {onError: null});
  const picking = useAction(
    async source => {
      const {status, file} = await photos.pickPhoto(source);
      if (status === 'denied') {
        setDeniedSource(source);
      } else if (status === 'picked') {
        await onPick(file);
        onClose();
      }
    },
    {onError: null},
  );
  const otherSource = deniedSource === 'camera' ? 'library' : 'camera';

  const createAction = (source, icon) => ({
    icon,
    title: t(`orderDetail.addPhoto.${source}`),
    onPress: () => picking.run(source),
  });

  return (
    <Sheet title={t('orderDetail.addPhoto.title')} onClose={onClose}>
      <ErrorNotice error={picking.error ?? settings.error} />
      {deniedSource ? (
        <EmptyState
          icon="camera-off-outline"
          tone="amber"
          title={t(`orderDetail.addPhoto.denied.${deniedSource}.title`)}
          message={t(`orderDetail.addPhoto.denied.${deniedSource}.message`)}>
          <Button
            label={t(`orderDetail.addPhoto.${otherSource}`)}
            isLoading={picking.isRunning}
            onPress={() => picking.run(otherSource)}
          />
          <Button
            variant="outline"
            label={t('common.openSettings')}
            onPress={settings.run}
          />
        </EmptyState>
      ) : (
        <ActionList
          actions={[
            createAction('camera', 'camera-outline'),
            createAction('library', 'image-multiple-outline'),
          ]}
        />
      )}
    </Sheet>
  );
}
