import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import {useBusinessStore, useToday} from '../../hooks/stores';
import {showToast, useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {formatDateTime} from '../../i18n/dates';
import {ThemeContext, THEMES} from '../../theme';
import {describeProblem} from '../sync/entryTexts';
import {ProofImage} from './ProofImage';
import {ZoomableView} from './ZoomableView';

export function ProofViewerScreen({route, navigation}) {
  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar barStyle="light-content" />
      <ProofViewer {...route.params} navigation={navigation} />
    </ThemeContext>
  );
}

const ProofViewer = observer(function ProofViewer({
  orderId,
  proofId,
  navigation,
}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {orders} = useBusinessStore();
  const proofs = orders.get(orderId)?.proofs ?? [];
  const index = proofs.findIndex(({id}) => id === proofId);
  const proof = proofs[index];

  const deleting = useAction(async () => {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('orderDetail.viewer.deleteTitle'),
      message: t('orderDetail.viewer.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await orders.deleteProof(orderId, proofId);
      navigation.goBack();
      showToast(t('orderDetail.viewer.deleted'));
    }
  });

  if (!proof) {
    return (
      <Screen header={<Header title={t('orderDetail.proofs.title')} />}>
        <EmptyState
          icon="image-off-outline"
          tone="grey"
          title={t('orderDetail.viewer.deleted')}
          message={t('orderDetail.viewer.deletedMessage')}
        />
      </Screen>
    );
  }

  const title = t('orderDetail.viewer.title', {
    number: index + 1,
    total: proofs.length,
  });
  return (
    <Screen
      isScrollable={false}
      isFooterPlain
      header={
        <Header
          title={title}
          right={
            <IconButton
              icon="trash-can-outline"
              label={t('orderDetail.viewer.delete')}
              onPress={deleting.run}
            />
          }
        />
      }
      footer={
        <>
          <UploadFailure proofId={proofId} />
          <ProofPager
            proofs={proofs}
            index={index}
            onSelect={({id}) => navigation.setParams({proofId: id})}
          />
        </>
      }>
      <ZoomableView key={proofId}>
        <ProofImage
          proof={proof}
          isFullSize
          accessible
          aria-label={title}
          resizeMode="contain"
          style={styles.fill}
          placeholder={<MissingPhoto isLocal={Boolean(proof.filePath)} />}
        />
      </ZoomableView>
    </Screen>
  );
});

function MissingPhoto({isLocal}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.fill, styles.centered]}>
      {!isLocal && (
        <Text color="textMuted" align="center">
          {t('orderDetail.viewer.notDownloaded')}
        </Text>
      )}
    </View>
  );
}

const UploadFailure = observer(function UploadFailure({proofId}) {
  const {t} = useTranslation();
  const {sync} = useBusinessStore();
  const entry = sync.failedEntries.find(({id}) => id === proofId);
  const retrying = useAction(() => sync.retryEntry(entry));
  return entry ? (
    <Notice
      tone="red"
      icon="alert-circle"
      title={t('orderDetail.viewer.uploadFailed')}
      message={describeProblem(entry)}>
      <Button
        isCompact
        icon="refresh"
        label={t('common.retry')}
        onPress={retrying.run}
      />
    </Notice>
  ) : null;
});

function ProofPager({proofs, index, onSelect}) {
  const {t} = useTranslation();
  const today = useToday();
  const {takenAt, byName, uploadState} = proofs[index];
  const captionParts = [
    formatDateTime(takenAt, today),
    byName && t('orderDetail.history.member', {name: byName}),
    uploadState === 'pending' && t('orderDetail.viewer.pending'),
  ];
  const renderStepButton = (name, icon, target) =>
    proofs.length > 1 && (
      <IconButton
        variant="round"
        icon={icon}
        label={t(`orderDetail.viewer.${name}`)}
        isDisabled={!target}
        onPress={() => onSelect(target)}
      />
    );
  return (
    <Row>
      {renderStepButton('previous', 'chevron-left', proofs[index - 1])}
      <Text variant="small" align="center" style={styles.fill}>
        {captionParts.filter(Boolean).join(' · ')}
      </Text>
      {renderStepButton('next', 'chevron-right', proofs[index + 1])}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centered: {justifyContent: 'center', padding: 32},
});
