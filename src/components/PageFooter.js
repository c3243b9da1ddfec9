import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {GUTTER, useTheme} from '../theme';
import {Button} from './Button';
import {useBottomInset} from './Screen';
import {Column} from './Stack';
import {Text} from './Text';

/** The end of a list of a `PagedResource`: progress, or Retry if the next page failed. */
export const PageFooter = observer(function PageFooter({resource}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const bottomInset = useBottomInset();
  const {data, error, isLoading} = resource;
  const hasMore = Boolean(data?.nextCursor);
  const hasFailed = Boolean(error) && !isLoading;
  return (
    <Column align="center" style={[styles.footer, {marginBottom: bottomInset}]}>
      {hasMore && hasFailed && (
        <>
          <Text variant="small" color="textMuted">
            {t('customers.loadMoreFailed')}
          </Text>
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={() => resource.loadMore()}
          />
        </>
      )}
      {hasMore && !hasFailed && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  footer: {paddingVertical: GUTTER},
});
