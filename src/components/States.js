import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useAction} from '../hooks/useAction';
import {describeError} from '../i18n';
import {CARD_GAP, GUTTER} from '../theme';
import {Button} from './Button';
import {StaleNotice} from './Notice';
import {ListSkeleton} from './Skeleton';
import {Column} from './Stack';
import {Text} from './Text';
import {IconTile} from './Tiles';

// In a lower window the state is tighter, so that its first button shows without scrolling.
const MIN_REGULAR_HEIGHT = 640;

/** Says why there is nothing here and what to do next. `children` are its buttons. */
export function EmptyState({
  icon,
  tone,
  artwork,
  title,
  message,
  children,
  style,
}) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <Column
      gap={6}
      align="center"
      style={[styles.state, isCompact && styles.compact, style]}>
      {artwork ?? (
        <IconTile icon={icon} tone={tone} size={isCompact ? 52 : 72} isRound />
      )}
      <Text role="heading" variant="title2" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? (
        <Column gap={8} style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

/** A load that failed, with Retry. */
export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  const retry = useAction(onRetry);
  return (
    <EmptyState
      icon={error.isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={error.isUnreachable ? 'grey' : 'red'}
      title={t(
        error.isUnreachable
          ? 'common.cannotConnect.title'
          : 'common.loadFailed',
      )}
      message={describeError(error)}>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('common.retry')}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    </EmptyState>
  );
}

/** Renders a `RemoteResource`: its skeleton, its error, or `children(data)`, marked if it is stale. */
export const ResourceView = observer(function ResourceView({
  resource,
  skeleton = <ListSkeleton />,
  children,
}) {
  const {data, error} = resource;
  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={() => resource.load()} />
    ) : (
      skeleton
    );
  }
  return (
    <Column gap={CARD_GAP}>
      {error && <StaleNotice />}
      {children(data)}
    </Column>
  );
});

const styles = StyleSheet.create({
  state: {paddingHorizontal: GUTTER, paddingVertical: 32},
  compact: {paddingVertical: 12},
  title: {marginTop: 10},
  message: {maxWidth: 300},
  actions: {alignSelf: 'stretch', marginTop: 12},
});
