import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Notice, Row} from '../../components';
import {getOrderLabel} from '../../domain/orders';
import {TrackingQueue} from './TrackingQueue';

const MAX_LABEL_COUNT = 6;

function describeProblems(problems, t) {
  const reasons = [...new Set(problems.map(({reason}) => reason))];
  const lines = reasons.map(reason => {
    const orders = problems
      .filter(problem => problem.reason === reason)
      .map(({order}) => order);
    const labels = orders
      .slice(0, MAX_LABEL_COUNT)
      .map(getOrderLabel)
      .join(', ');
    const count = orders.length - MAX_LABEL_COUNT;
    return t(`orders.bulk.report.${reason}`, {
      labels:
        count > 0 ? t('orders.bulk.report.truncated', {labels, count}) : labels,
    });
  });
  return lines.join('\n');
}

/** Names the orders of the last selection that were not moved, here or on the server. */
export const BulkReport = observer(function BulkReport({list}) {
  const {t} = useTranslation();
  const {selection} = list;
  const {problems} = selection;
  const untrackedOrders = problems
    .filter(({reason}) => reason === 'needsTracking')
    .map(({order}) => order);
  return problems.length > 0 ? (
    <View style={styles.report}>
      <Notice
        tone="red"
        icon="alert-circle-outline"
        title={t('orders.bulk.report.title', {count: problems.length})}
        message={describeProblems(problems, t)}>
        {untrackedOrders.length > 0 && (
          <TrackingQueue orders={untrackedOrders} />
        )}
        <Row>
          {!list.filter.isProblemsOnly && (
            <Button
              variant="outline"
              isCompact
              isFlexible
              label={t('orders.bulk.report.show')}
              onPress={() => list.resetFilter({isProblemsOnly: true})}
            />
          )}
          <Button
            variant="outline"
            isCompact
            isFlexible
            label={t('orders.bulk.report.dismiss')}
            onPress={() => selection.dismissProblems()}
          />
        </Row>
      </Notice>
    </View>
  ) : null;
});

const styles = StyleSheet.create({
  report: {paddingVertical: 6},
});
